/** Only the web interface has anything to say about how it is installed. */
export default function InstallNotes() {
  return null
}
