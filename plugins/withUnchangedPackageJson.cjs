const { readFileSync, writeFileSync } = require('node:fs')
const path = require('node:path')
const { withDangerousMod } = require('expo/config-plugins')

/** `manifestOf` finds the project's own entry in the file's JSON. */
function dropDevDuplicates(file, manifestOf) {
  const json = JSON.parse(readFileSync(file, 'utf8'))
  const { dependencies, devDependencies } = manifestOf(json)
  const duplicates = Object.keys(dependencies).filter(name => name in devDependencies)
  for (const name of duplicates) delete dependencies[name]
  if (duplicates.length > 0) writeFileSync(file, `${JSON.stringify(json, null, 2)}\n`)
}

function restore(config) {
  const { projectRoot } = config.modRequest
  dropDevDuplicates(path.join(projectRoot, 'package.json'), manifest => manifest)
  dropDevDuplicates(path.join(projectRoot, 'package-lock.json'), lock => lock.packages[''])
  return config
}

/**
 * Prebuild copies expo, react and react-native into `dependencies`, and has no option against it. This takes them out
 * again, since every server and controller would otherwise install them.
 */
module.exports = config => {
  const withAndroid = withDangerousMod(config, ['android', restore])
  return withDangerousMod(withAndroid, ['ios', restore])
}
