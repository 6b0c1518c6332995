const { withGradleProperties } = require('expo/config-plugins')

const key = 'AsyncStorage_db_size_in_MB'

// Android's default of 6 MB would not hold the product catalogue.
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter((entry) => entry.key !== key)
    mod.modResults = [...others, { type: 'property', key, value: '128' }]
    return mod
  })
