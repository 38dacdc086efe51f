import Note from '../core/Note'
import UpdateNote from './UpdateNote'

// Only Apple's browsers have this, and it is true in an app on the home screen or in the Dock.
const isSafariTab = navigator.standalone === false

/** What the user should know about this browser's copy of the app. */
export default function InstallNotes() {
  return (
    <>
      <UpdateNote />
      {isSafariTab && (
        <Note title='Safari may erase your pairings and runs'>
          It does so after 7 days without a visit. To keep them, choose Share, then Add to Home Screen (on a Mac, Add to
          Dock). That copy starts empty, so pair there, and export the runs that you have here.
        </Note>
      )}
      {!window.isSecureContext && (
        <Note testID='plain-http' title='Some things need https'>
          At this plain http address the page cannot open with no network, be installed or show notifications, and the
          browser may erase stored runs when space is short. Use the server’s https address, or the phone app.
        </Note>
      )}
    </>
  )
}
