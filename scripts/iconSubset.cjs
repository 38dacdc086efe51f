const { existsSync, mkdirSync, readdirSync, readFileSync, renameSync, writeFileSync } = require('node:fs')
const path = require('node:path')
const subsetFont = require('subset-font')

const FULL_SET = 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons'
const DRAWERS = ['app', 'node_modules/react-native-paper/lib/module/components']

/** Every quoted word in the code that draws icons. An icon's name must therefore be written out whole. */
function quotedWords(root) {
  const files = DRAWERS.map(folder => path.join(root, folder)).flatMap(folder =>
    readdirSync(folder, { recursive: true })
      .filter(file => file.endsWith('.js'))
      .map(file => path.join(folder, file)),
  )
  return new Set(files.flatMap(file => readFileSync(file, 'utf8').match(/(?<=['"])[a-z0-9-]+(?=['"])/g) ?? []))
}

function writeWhole(file, contents) {
  writeFileSync(`${file}.${process.pid}`, contents)
  renameSync(`${file}.${process.pid}`, file)
}

/** Cuts the icon font (1.3 MB) and its name table down to the icons in use. Maps each full file to its cut one. */
module.exports = async function iconSubset(root) {
  const full = {
    names: path.join(root, FULL_SET, 'glyphmaps/MaterialCommunityIcons.json'),
    font: path.join(root, FULL_SET, 'Fonts/MaterialCommunityIcons.ttf'),
  }
  const folder = path.join(root, 'dist/icons')
  const cut = { names: path.join(folder, 'names.json'), font: path.join(folder, 'icons.ttf') }

  const words = quotedWords(root)
  const used = Object.entries(require(full.names)).filter(([name]) => words.has(name))
  const names = JSON.stringify(Object.fromEntries(used))
  if (!existsSync(cut.names) || readFileSync(cut.names, 'utf8') !== names) {
    mkdirSync(folder, { recursive: true })
    writeWhole(cut.font, await subsetFont(readFileSync(full.font), String.fromCodePoint(...used.map(([, at]) => at))))
    writeWhole(cut.names, names)
  }
  return new Map([
    [full.names, cut.names],
    [full.font, cut.font],
  ])
}
