const { withEntitlementsPlist } = require('expo/config-plugins')

/**
 * Removes the entitlement that expo-notifications adds, which local notifications do not need.
 * List this plugin before that one: the modifications of a file run in reverse order.
 */
module.exports = function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment']
    return entitlementsConfig
  })
}
