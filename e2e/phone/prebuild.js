import plugins from 'expo/config-plugins.js'
import assert from 'node:assert/strict'
import { execFileSync } from 'node:child_process'
import { cpSync, existsSync, mkdtempSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs'
import os from 'node:os'
import path from 'node:path'
import { after, before, test } from 'node:test'
import { filesUnder, remove } from '../../scripts/files.js'
import { expo, ROOT } from '../../scripts/run.js'

const PLATFORMS = ['ios', 'android']
const COMMITTED_FILES = ['app.json', 'package.json', 'package-lock.json', '.gitignore']
const VENDOR_SDK = /firebase|play-services|google-services|crashlytics|sentry|facebook-android-sdk|FBSDK|analytics/i

const project = mkdtempSync(path.join(os.tmpdir(), 'distillation-prebuild-'))
const read = (...parts) => readFileSync(path.resolve(project, ...parts), 'utf8')
const installed = (...parts) => path.join(ROOT, 'node_modules', ...parts)

/** The folders of the packages whose native code a build would link, by name. */
function linkedPackages(platform) {
  const ask = command =>
    JSON.parse(
      execFileSync(process.execPath, [installed('expo/bin/autolinking'), command, '--platform', platform, '--json'], {
        cwd: ROOT,
      }),
    )
  const names = [
    ...ask('resolve').modules.map(module => module.packageName),
    ...Object.keys(ask('react-native-config').dependencies),
  ]
  return new Map(names.map(name => [name, installed(name)]))
}

const linked = Object.fromEntries(PLATFORMS.map(platform => [platform, linkedPackages(platform)]))
let manifest, plist

async function prebuild() {
  await expo(['prebuild', '--no-install'], { cwd: project })
  const manifestFile = path.join(project, 'android/app/src/main/AndroidManifest.xml')
  manifest = (await plugins.AndroidConfig.Manifest.readAndroidManifestAsync(manifestFile)).manifest
  plist = read('ios/DistillationController/Info.plist')
}

before(async () => {
  for (const entry of [...COMMITTED_FILES, 'assets', 'plugins']) {
    cpSync(path.join(ROOT, entry), path.join(project, entry), { recursive: true })
  }
  symlinkSync(installed(), path.join(project, 'node_modules'), 'junction')
  await prebuild()
})
after(() => remove(project))

const plistValue = key => new RegExp(`<key>${key}</key>\\s*<(true|false|string)`).exec(plist)?.[1]

test('the checkout is left as it was', () => {
  for (const file of COMMITTED_FILES) assert.equal(read(file), read(ROOT, file), file)
})

for (const platform of PLATFORMS) {
  test(`${platform} links every native package, although they are development dependencies`, () => {
    const isNative = name =>
      name !== 'react-native' &&
      existsSync(installed(name, 'android/build.gradle')) &&
      existsSync(installed(name, 'ios'))
    const native = Object.keys(JSON.parse(read(ROOT, 'package.json')).devDependencies).filter(isNative)
    assert.ok(native.includes('expo-keep-awake'))
    assert.deepEqual(
      native.filter(name => !linked[platform].has(name)),
      [],
    )
  })
}

const PERMISSIONS = [
  ...['ACCESS_NETWORK_STATE', 'INTERNET', 'MODIFY_AUDIO_SETTINGS', 'VIBRATE'],
  // The service.
  ...['FOREGROUND_SERVICE', 'FOREGROUND_SERVICE_CONNECTED_DEVICE', 'CHANGE_NETWORK_STATE', 'WAKE_LOCK'],
  // Notifications, and the scheduled one, which a restart of the phone must not lose.
  ...['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM', 'USE_EXACT_ALARM', 'RECEIVE_BOOT_COMPLETED'],
].sort()

/** The app's and its libraries', as Gradle merges them. */
function askedPermissions() {
  const own = manifest['uses-permission'].map(permission => permission.$)
  const removed = own.filter(permission => permission['tools:node'] === 'remove').map(p => p['android:name'])
  const ofLibraries = [...linked.android.values()]
    .map(folder => path.join(folder, 'android/src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap(file => read(file).match(/android\.permission\.\w+/g) ?? [])
  const asked = new Set([...own.map(permission => permission['android:name']), ...ofLibraries])
  return [...asked]
    .filter(name => !removed.includes(name))
    .map(name => name.replace('android.permission.', ''))
    .sort()
}

test('Android asks only for the network, the speaker, the motor and what the watch needs', () => {
  assert.deepEqual(askedPermissions(), PERMISSIONS)
})

test("Android declares the library's service, with the type and the icon that the app starts it with", () => {
  const [{ $: service }, ...others] = manifest.application[0].service
  assert.deepEqual(others, [])
  const source = `android/src/main/java/${service['android:name'].replaceAll('.', '/')}.java`
  assert.ok(existsSync(installed('react-native-background-actions', source)), source)
  assert.equal(service['android:exported'], 'false')

  const [, type] = /foregroundServiceType: \['(\w+)'\]/.exec(read(ROOT, 'app/device/background.android.js'))
  assert.equal(service['android:foregroundServiceType'], type)
  const [, icon] = /NOTIFICATION_ICON = '(\w+)'/.exec(read(ROOT, 'app/device/nativeBuild.js'))
  assert.ok(existsSync(path.join(project, `android/app/src/main/res/drawable-xhdpi/${icon}.png`)))
})

test('iOS asks only for the local network and background audio, and not for push', () => {
  assert.deepEqual(plist.match(/NS\w+UsageDescription/g), ['NSLocalNetworkUsageDescription'])
  assert.match(plist, /<key>UIBackgroundModes<\/key>\s*<array>\s*<string>audio<\/string>\s*<\/array>/)
  assert.doesNotMatch(read('ios/DistillationController/DistillationController.entitlements'), /<key>/)
})

test('both can reach a home server without TLS', () => {
  assert.equal(manifest.application[0].$['android:usesCleartextTraffic'], 'true')
  assert.equal(plistValue('NSAllowsLocalNetworking'), 'true')
  assert.equal(plistValue('NSAllowsArbitraryLoads'), 'false')
})

test('neither backs stored data up to a vendor', () => {
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false')
  assert.equal(plistValue('RCTAsyncStorageExcludeFromBackup'), 'true')
})

test('neither links a vendor SDK', () => {
  const buildFiles = [
    ...['android/build.gradle', 'android/app/build.gradle', 'ios/Podfile'].map(file => path.join(project, file)),
    ...[...new Set([...linked.android.values(), ...linked.ios.values()])]
      .flatMap(filesUnder)
      .filter(file => /(\.podspec|android.build\.gradle)$/.test(file)),
  ]
  assert.ok(buildFiles.length > 30)
  assert.deepEqual(
    buildFiles.filter(file => VENDOR_SDK.test(read(file))),
    [],
  )
})

test("Android's storage limit holds 50 runs of 12 hours for each of 20 controllers, twice over", () => {
  const megabytes = Number(/^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(read('android/gradle.properties'))[1])
  const [controllers, runs, readings, bytes] = [20, 50, (12 * 3600) / 5, 20]
  assert.ok(megabytes * 2 ** 20 >= 2 * controllers * runs * readings * bytes)
})

// Last, since it changes the project.
test('a store build leaves out background audio, and exact alarms that are not asked for', async () => {
  const app = JSON.parse(read('app.json'))
  app.expo.extra.storeBuild = true
  writeFileSync(path.join(project, 'app.json'), JSON.stringify(app))
  await Promise.all(PLATFORMS.map(platform => remove(path.join(project, platform))))
  await prebuild()
  assert.doesNotMatch(plist, /UIBackgroundModes/)
  assert.deepEqual(
    askedPermissions(),
    PERMISSIONS.filter(name => name !== 'USE_EXACT_ALARM'),
  )
})
