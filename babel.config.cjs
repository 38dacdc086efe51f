module.exports = api => {
  api.cache.using(() => process.env.NODE_ENV)
  const onWeb = api.caller(caller => caller?.platform === 'web')
  return {
    presets: [['babel-preset-expo', { web: { worklets: false } }]],
    // A phone runs each worklet from a second copy of its code, as text, which a browser has no use for.
    plugins: onWeb
      ? [['react-native-worklets/plugin', { omitNativeOnlyData: true, substituteWebPlatformChecks: true }]]
      : [],
    env: {
      production: {
        plugins: ['react-native-paper/babel'],
      },
      test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
    },
  }
}
