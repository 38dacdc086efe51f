import { expect } from '@playwright/test'

// Runs in the page. The browser's own lock is used, and only counted.
function instrument() {
  const screen = (window.screenUnderTest = { locks: [], refusing: false, wantsTap: false, video: null })
  if (navigator.wakeLock) {
    const request = navigator.wakeLock.request.bind(navigator.wakeLock)
    navigator.wakeLock.request = async type => {
      if (screen.refusing) throw new DOMException('Battery saver is on', 'NotAllowedError')
      if (screen.wantsTap && !navigator.userActivation.isActive) throw new DOMException('No tap', 'NotAllowedError')
      const lock = await request(type)
      screen.locks.push(lock)
      return lock
    }
  }
  const { play } = HTMLMediaElement.prototype
  HTMLVideoElement.prototype.play = function () {
    screen.video = this
    return play.call(this)
  }

  // Timers of a minute or more wait for `passMinutes`. The rest, which the sockets live by, run as usual.
  const slow = new Map()
  let now = 0
  for (const [set, clear, repeats] of [
    ['setTimeout', 'clearTimeout', false],
    ['setInterval', 'clearInterval', true],
  ]) {
    const [realSet, realClear] = [window[set], window[clear]]
    window[set] = (work, ms, ...rest) => {
      if (!(ms >= 60000)) return realSet(work, ms, ...rest)
      const id = realSet(() => {}, 2 ** 30)
      slow.set(id, { work, due: now + ms, every: repeats ? ms : Infinity })
      return id
    }
    window[clear] = id => (slow.delete(id), realClear(id))
  }
  screen.passMinutes = minutes => {
    now += minutes * 60000
    for (const timer of [...slow.values()].filter(({ due }) => due <= now)) {
      timer.due = now + timer.every
      timer.work()
    }
  }
}

/** The device's screen, as a page meets it. Call it before the page loads. */
export async function screenOf(page) {
  await page.addInitScript(instrument)
  const holds = () =>
    page.evaluate(() => {
      const { locks, video } = window.screenUnderTest
      return locks.filter(lock => !lock.released).length + (video && !video.paused ? 1 : 0)
    })

  return {
    expectHolds: count => expect.poll(holds).toBe(count),
    refuse: refusing => page.evaluate(value => (window.screenUnderTest.refusing = value), refusing),
    /** The system takes back whatever holds the screen. */
    drop: () =>
      page.evaluate(() => {
        const { locks, video } = window.screenUnderTest
        video?.pause()
        return Promise.all(locks.map(lock => lock.release()))
      }),
    setVisibility: state =>
      page.evaluate(value => {
        Object.defineProperty(document, 'visibilityState', { value, configurable: true })
        document.dispatchEvent(new Event('visibilitychange'))
      }, state),
    passMinutes: minutes => page.evaluate(value => window.screenUnderTest.passMinutes(value), minutes),
  }
}

/** Evaluates in a page without touching it. Playwright's own calls count with the browser as a user's tap. */
export async function peekerOf(page) {
  const session = await page.context().newCDPSession(page)
  return async expression => (await session.send('Runtime.evaluate', { expression, returnByValue: true })).result.value
}
