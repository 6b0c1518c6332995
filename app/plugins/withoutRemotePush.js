const { withEntitlementsPlist } = require('expo/config-plugins')

// Notifications are raised on the phone itself, so the app needs no push entitlement.
module.exports = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment']
    return mod
  })
