import { useEffect } from 'react'
import { soundSiren } from '../../device/sound'
import { showInTabTitle } from '../../device/tabTitle'

/** Draws nothing. While it is mounted the tab's title names the alarm, and while `sounding` it is heard and felt. */
export default function Siren({ name, sounding }) {
  useEffect(() => showInTabTitle(`⚠ Alarm: ${name}`), [name])
  useEffect(() => (sounding ? soundSiren() : undefined), [sounding])
  return null
}
