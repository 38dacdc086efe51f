const { AndroidConfig, withAndroidManifest, withInfoPlist } = require('expo/config-plugins')

const SERVICE = {
  'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
  'android:exported': 'false',
  // Unlike `dataSync`, it has no time limit.
  'android:foregroundServiceType': 'connectedDevice',
}

// That type needs its own permission, and one that has to do with a connection.
const PERMISSIONS = ['FOREGROUND_SERVICE_CONNECTED_DEVICE', 'CHANGE_NETWORK_STATE', 'WAKE_LOCK']

const withService = config =>
  withAndroidManifest(config, mod => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults)
    const others = (application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE['android:name'])
    application.service = [...others, { $: SERVICE }]
    return mod
  })

const withBackgroundAudio = config =>
  withInfoPlist(config, mod => ({ ...mod, modResults: { ...mod.modResults, UIBackgroundModes: ['audio'] } }))

/**
 * Lets a locked phone keep watch. `extra.storeBuild` leaves out what the stores refuse: silent background audio on iOS,
 * and on Android exact alarms that the user is not asked for.
 */
module.exports = config => {
  const { storeBuild } = config.extra
  const names = [...PERMISSIONS, ...(storeBuild ? [] : ['USE_EXACT_ALARM'])].map(name => `android.permission.${name}`)
  const forAndroid = withService(AndroidConfig.Permissions.withPermissions(config, names))
  return storeBuild ? forAndroid : withBackgroundAudio(forAndroid)
}
