const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * expo-notifications adds the entitlement for remote pushes, which local alerts do not need and a free Apple account
 * cannot sign. List this before it, since the later plugin's change is made first.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
