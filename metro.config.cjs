const { readFileSync } = require('node:fs')
const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// Both shape Babel's output, and Metro's cache would not notice a change in either.
config.cacheVersion = [process.env.EXPO_PUBLIC_SERVER_URL, readFileSync(require.resolve('./babel.config.cjs'))].join()

// An SVG file is imported as a component, so only the icons in use are bundled.
config.transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo')
config.resolver.assetExts = config.resolver.assetExts.filter(extension => extension !== 'svg')
config.resolver.sourceExts.push('svg')

// A browser runs each module when it is first used, not all of them before the first screen.
const { getTransformOptions } = config.transformer
config.transformer.getTransformOptions = async (entryFiles, options) => {
  const { transform } = await getTransformOptions(entryFiles, options)
  return { transform: { ...transform, inlineRequires: options.platform === 'web' } }
}

module.exports = config
