import { notificationAsync, NotificationFeedbackType } from 'expo-haptics'
import { maySound } from './soundPermit'

function vibrate(type) {
  // A tablet has no motor, and that must not stop the rest of an alarm.
  if (maySound()) notificationAsync(type).catch(() => {})
}

export const vibrateForAlarm = () => vibrate(NotificationFeedbackType.Error)

export const vibrateForAttention = () => vibrate(NotificationFeedbackType.Warning)
