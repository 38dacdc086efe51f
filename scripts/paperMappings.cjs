const table = require('../node_modules/react-native-paper/lib/mappings.json')

// Paper's Babel plugin imports each name from its own file. Its table lacks this one, which would bring all of Paper.
const MD3LightTheme = { path: 'lib/module/styles/themes/v3/LightTheme', name: 'MD3LightTheme' }

module.exports = { ...table, mappings: { ...table.mappings, MD3LightTheme } }
