import { COMMANDS } from '../../protocol/commands.js'

/** The commands that a page sends from now on, but for pings and requests for history. */
export function commandsSentBy(page) {
  const commands = []
  page.on('websocket', socket =>
    socket.on('framesent', ({ payload }) => {
      const frame = JSON.parse(payload)
      if (frame.op === 'cmd' && !COMMANDS[frame.name].readOnly) commands.push(frame)
    }),
  )
  return commands
}

/** Gives a function that lists what the page has made heard or felt: siren, chime, vibration. */
export async function listenTo(page) {
  await page.addInitScript(() => {
    window.noises = []
    navigator.vibrate = () => window.noises.push('vibration')
    const { play } = HTMLMediaElement.prototype
    HTMLMediaElement.prototype.play = function () {
      const [name] = /siren|chime/.exec(this.src) ?? []
      // A tone is also started unheard, on the first tap, to get the browser's leave.
      setTimeout(() => name && !this.paused && !this.muted && window.noises.push(name), 100)
      return play.call(this)
    }
  })
  const heard = new Set()
  return async () => {
    for (const noise of await page.evaluate(() => window.noises.splice(0))) heard.add(noise)
    return [...heard].sort()
  }
}
