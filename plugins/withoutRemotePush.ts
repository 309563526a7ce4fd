import { type ConfigPlugin, withEntitlementsPlist } from "expo/config-plugins";

/** Every notification is local, and a free Apple account cannot sign the push entitlement. */
const withoutRemotePush: ConfigPlugin = config =>
  withEntitlementsPlist(config, ios => {
    delete ios.modResults["aps-environment"];
    return ios;
  });

export default withoutRemotePush;
