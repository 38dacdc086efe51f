import { useEffect } from 'react'
import { showInTabTitle } from '../../device/browser'
import { soundSiren } from '../../device/sound'

/** Draws nothing. While it is mounted the tab's title names the alarm, and while `sounding` it is heard and felt. */
export default function Siren({ name, sounding }) {
  useEffect(() => showInTabTitle(`⚠ Alarm: ${name}`), [name])
  useEffect(() => (sounding ? soundSiren() : undefined), [sounding])
  return null
}
