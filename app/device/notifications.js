import pLimit from 'p-limit'
import { Linking, Platform } from 'react-native'
import notifee, {
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  IOSNotificationSetting,
  TriggerType,
} from 'react-native-notify-kit'
import { HAS_OWN_MODULES, NOTIFICATION_ICON } from './nativeBuild'

const SILENCE = { id: 'silence', title: 'Silence' }
const LOUD = { importance: AndroidImportance.HIGH, visibility: AndroidVisibility.PUBLIC }
// Android fixes a channel's sound when it is first made, so a change needs a new id.
const ALARMS = {
  ...LOUD,
  id: 'alarms',
  name: 'Alarms',
  sound: 'content://settings/system/alarm_alert',
  vibrationPattern: [600, 1400],
}
const NEWS = { ...LOUD, id: 'news', name: 'Waits, warnings and ended runs', sound: 'default' }

const inTurn = pLimit(1)
let settingUp = null

function setUp() {
  const categories = [{ id: SILENCE.id, actions: [SILENCE] }]
  return Promise.all([notifee.createChannels([ALARMS, NEWS]), notifee.setNotificationCategories(categories)])
}

/** The library runs its calls side by side, which could undo a later one. Without permission some of them fail. */
async function call(work) {
  if (!HAS_OWN_MODULES) return undefined
  return inTurn(() => (settingUp ??= setUp()).then(work).catch(() => {}))
}

// Android reads a notification's words as HTML.
const asText = text => (Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text)

function toNative({ id, title, body, isUrgent, rings }) {
  const [heading, text] = [title ?? '', body ?? ''].map(asText)
  const { id: channelId, sound } = isUrgent ? ALARMS : NEWS
  const android = {
    ...LOUD,
    channelId,
    // Android 7 has no channels.
    sound,
    smallIcon: NOTIFICATION_ICON,
    showTimestamp: true,
    ...(text && { style: { type: AndroidStyle.BIGTEXT, text } }),
    ...(rings && {
      category: AndroidCategory.ALARM,
      loopSound: true,
      lightUpScreen: true,
      actions: [{ title: SILENCE.title, pressAction: { id: SILENCE.id } }],
    }),
  }
  return {
    id,
    title: heading,
    body: text,
    android,
    ios: { sound: 'default', ...(rings && { categoryId: SILENCE.id }) },
  }
}

/** Replaces the one with the same `id`. An urgent one is loud, and one that `rings` can be silenced from where it is. */
export const show = notification => call(() => notifee.displayNotification(toNative(notification)))

export const remove = id => call(() => notifee.cancelDisplayedNotification(id))

export const removeAll = () => call(() => notifee.cancelDisplayedNotifications())

/** The system shows it after `ms` even if the app has died. Scheduling the same `id` again moves it. */
export const schedule = (notification, ms) =>
  call(() =>
    notifee.createTriggerNotification(toNative(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.now() + ms,
    }),
  )

export const unschedule = id => call(() => notifee.cancelTriggerNotification(id))

/** Calls back with the id of a notification whose Silence was pressed. */
export function onSilence(listener) {
  if (!HAS_OWN_MODULES) return () => {}
  async function onEvent({ type, detail }) {
    if (type === EventType.ACTION_PRESS && detail.pressAction.id === SILENCE.id) listener(detail.notification.id)
  }
  notifee.onBackgroundEvent(onEvent)
  return notifee.onForegroundEvent(onEvent)
}

async function read() {
  const { authorizationStatus, android, ios } = await notifee.getNotificationSettings()
  const isBlocked = authorizationStatus === AuthorizationStatus.DENIED || (await notifee.isChannelBlocked(ALARMS.id))
  const unlessBlocked = authorizationStatus === AuthorizationStatus.NOT_DETERMINED ? 'unasked' : 'allowed'
  return {
    permission: isBlocked ? 'blocked' : unlessBlocked,
    isMuted: ios.sound === IOSNotificationSetting.DISABLED,
    isInexact: android.alarm === AndroidNotificationSetting.DISABLED,
    isBatteryLimited: await notifee.isBatteryOptimizationEnabled(),
  }
}

/** `permission` is `allowed`, `unasked`, `blocked` or `unavailable`. The rest are a phone's other hindrances. */
export const readSettings = async () => (await call(read)) ?? { permission: 'unavailable' }

// Not in turn, since it lasts until the user answers.
export const askPermission = () => notifee.requestPermission({ badge: false, carPlay: false }).catch(() => {})

/** The system's pages for `notifications`, `exactAlarms` and `battery`. */
export const openSettings = {
  notifications: () => (Platform.OS === 'ios' ? Linking.openSettings() : notifee.openNotificationSettings()),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  battery: () => notifee.openBatteryOptimizationSettings(),
}
