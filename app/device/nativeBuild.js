import { TurboModuleRegistry } from 'react-native'
import app from '../../app.json'

// What a phone build holds, as set up in app.json.

/** False in Expo Go, which has none of this app's own native modules. */
export const HAS_OWN_MODULES = Boolean(TurboModuleRegistry.get('NotifeeApiModule'))

export const IS_STORE_BUILD = app.expo.extra.storeBuild

/** The name of an Android drawable. */
export const NOTIFICATION_ICON = 'notification'
