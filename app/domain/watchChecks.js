const KEEP_OPEN = 'Keep the app open, with the screen on.'

const BACKGROUND = {
  ready: {
    tone: 'good',
    title: 'Rings when locked',
    body: 'During a run the app stays connected. The siren plays at the media volume, so keep that up.',
  },
  refused: {
    tone: 'caution',
    title: 'Cannot ring when locked',
    body: `The phone refused to let the app run in the background. The app asks again during a run or a test. ${KEEP_OPEN}`,
  },
  left_out: {
    tone: 'caution',
    title: 'Cannot ring when locked',
    body: `This build of the app may not run in the background. ${KEEP_OPEN}`,
  },
  absent: {
    tone: 'caution',
    title: 'Cannot ring when locked',
    body: `This build of the app, such as one in Expo Go, lacks the parts for that. ${KEEP_OPEN}`,
  },
  browser: {
    tone: 'info',
    title: 'Rings while this tab is open',
    body: 'The tab may be hidden. A computer that sleeps hears nothing, and nor may a locked phone’s browser.',
  },
}

const SETTINGS = { label: 'Open settings', page: 'notifications' }

function describeNotifications({ permission, isMuted }, isBrowser) {
  const lost = isBrowser
    ? 'A hidden tab can only sound and change its title.'
    : 'Nothing shows on the lock screen, and nothing tells you if the phone ends the watch.'
  if (permission === 'unasked') {
    return { title: 'Notifications are not allowed yet', body: lost, action: { label: 'Allow notifications' } }
  }
  if (permission === 'blocked') {
    const mend = isBrowser
      ? { body: `${lost} Allow them in the browser’s settings for this site.` }
      : { action: SETTINGS }
    return { title: 'Notifications are blocked', body: lost, ...mend }
  }
  if (permission === 'unavailable') {
    const need = isBrowser ? ' They need https, and on an iPhone the page on the home screen.' : ''
    return { title: 'Notifications are unavailable', body: lost + need }
  }
  if (isMuted) return { title: 'Notifications have no sound', body: 'You could miss one.', action: SETTINGS }
  const body = `Alarms, waits, warnings, lost contact and a run’s end${isBrowser ? '' : ', and a watch that has stopped'}.`
  return { tone: 'good', title: 'Notifications are on', body }
}

const INEXACT = {
  title: 'A stopped watch may be reported late',
  body: 'Allow “Alarms and reminders”, and the phone tells you within 2 minutes.',
  action: { label: 'Allow alarms and reminders', page: 'exactAlarms' },
}

const BATTERY = {
  title: 'Battery saving may end the watch',
  body: 'Some phones stop apps in the background. Choose “Don’t optimise” or “Unrestricted” for this app.',
  action: { label: 'Open battery settings', page: 'battery' },
}

/**
 * What this device will do out of sight, from the watch's state, the weightiest first. An `action` opens a `page` of
 * the system's settings, or else asks for permission.
 */
export function listChecks({ background, settings }) {
  const others = settings
    ? [
        describeNotifications(settings, background === 'browser'),
        settings.isInexact && INEXACT,
        settings.isBatteryLimited && BATTERY,
      ]
    : []
  return [BACKGROUND[background], ...others.filter(Boolean).map(check => ({ tone: 'caution', ...check }))]
}

/** Whether it rings, and the first thing that hinders it. */
export function summariseChecks(watch) {
  const [first, ...others] = listChecks(watch)
  return [first, others.find(({ tone }) => tone === 'caution')]
    .flatMap(check => (check ? `${check.title}.` : []))
    .join(' ')
}
