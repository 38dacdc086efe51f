import { AppRegistry, AppState, DeviceEventEmitter, Platform } from 'react-native'

// Stand-ins for the native halves of react-native-notify-kit and react-native-background-actions, written from their
// Java, Kotlin and Objective-C. The libraries' JavaScript, which checks every argument, runs as it is.

const [UNASKED, DENIED, ALLOWED] = [-1, 0, 1]
const [DISPLAYED, TRIGGER] = [1, 2]
const ACTION_PRESS = 2
const IS_ANDROID = Platform.OS === 'android'

/** What the phone has been asked for, and how it and its user answer. */
export const system = {}
const channels = new Set()

export function resetSystem() {
  Object.assign(system, {
    permission: UNASKED,
    userAllows: true,
    prompts: 0,
    exactAlarms: true,
    batteryLimited: false,
    opened: [],
    shown: new Map(),
    scheduled: new Map(),
    /** The foreground service's options while it runs. */
    service: null,
    refusesService: false,
  })
}
resetSystem()

async function display(notification) {
  if (system.permission !== ALLOWED && IS_ANDROID) throw new Error('POST_NOTIFICATIONS permission is not granted.')
  const hasChannel = !IS_ANDROID || channels.has(notification.android.channelId)
  if (system.permission === ALLOWED && hasChannel) system.shown.set(notification.id, notification)
}

/** Shows what has been scheduled for up to `time`, as the system does whether or not the app still runs. */
export async function deliverScheduled(time) {
  for (const [id, { notification, timestamp }] of system.scheduled) {
    if (timestamp > time) continue
    system.scheduled.delete(id)
    await display(notification)
  }
}

/** Presses a button of a notification, with the app in the background. */
export function pressAction(id, actionId) {
  const event = { type: ACTION_PRESS, detail: { notification: system.shown.get(id), pressAction: { id: actionId } } }
  if (IS_ANDROID) AppRegistry.startHeadlessTask(0, 'app.notifee.notification-event', event)
  else DeviceEventEmitter.emit('app.notifee.notification-event-background', event)
}

const getNotificationSettings = async () => ({
  authorizationStatus: system.permission,
  android: { alarm: Number(system.exactAlarms) },
  ios: { sound: 1 },
})

const emitter = { addListener() {}, removeListeners() {} }

const NotifeeApiModule = {
  ...emitter,
  getConstants: () => ({ ANDROID_API_LEVEL: IS_ANDROID ? 35 : 0 }),
  createChannels: async list => list.forEach(({ id }) => channels.add(id)),
  isChannelBlocked: async () => false,
  setNotificationCategories: async () => {},
  getNotificationSettings,
  async requestPermission() {
    system.prompts++
    if (system.permission === UNASKED) system.permission = system.userAllows ? ALLOWED : DENIED
    return getNotificationSettings()
  },
  isBatteryOptimizationEnabled: async () => system.batteryLimited,
  openNotificationSettings: async () => system.opened.push('notifications'),
  openAlarmPermissionSettings: async () => system.opened.push('exactAlarms'),
  openBatteryOptimizationSettings: async () => system.opened.push('battery'),
  displayNotification: display,
  createTriggerNotification: async (notification, { timestamp }) =>
    system.scheduled.set(notification.id, { notification, timestamp }),
  cancelDisplayedNotifications: async () => system.shown.clear(),
  cancelDisplayedNotification: async id => system.shown.delete(id),
  cancelTriggerNotification: async id => system.scheduled.delete(id),
  async cancelAllNotificationsWithIds(ids, type) {
    for (const id of ids) {
      if (type !== TRIGGER) system.shown.delete(id)
      if (type !== DISPLAYED) system.scheduled.delete(id)
    }
  },
}

let isStarting = false

const RNBackgroundActions = {
  ...emitter,
  async start(options) {
    if (system.refusesService || AppState.currentState === 'background') throw new Error('Start not allowed')
    isStarting = true
    // The service comes up after the call has returned.
    setImmediate(() => {
      isStarting = false
      system.service = options
      AppRegistry.startHeadlessTask(1, options.taskName, options)
    })
  },
  async updateNotification(options) {
    if (!system.service) throw new Error('This notification would outlast the service')
    system.service = options
  },
  async stop() {
    if (isStarting) throw new Error('startForegroundService() did not then call startForeground()')
    system.service = null
  },
}

export const NATIVE_MODULES = { NotifeeApiModule, RNBackgroundActions }
