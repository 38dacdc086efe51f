const { withGradleProperties } = require('expo/config-plugins')

const KEY = 'AsyncStorage_db_size_in_MB'

/** Raises AsyncStorage's 6 MB limit on Android. The limit reserves no space. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, mod => {
    const others = mod.modResults.filter(item => item.key !== KEY)
    return { ...mod, modResults: [...others, { type: 'property', key: KEY, value: String(megabytes) }] }
  })
