const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * Removes the push entitlement that expo-notifications always adds: reminders are local. Plugins
 * apply their changes in reverse order, so list this one before expo-notifications.
 */
module.exports = function withoutPushEntitlement(config) {
	return withEntitlementsPlist(config, (entitlementsConfig) => {
		delete entitlementsConfig.modResults['aps-environment'];
		return entitlementsConfig;
	});
};
