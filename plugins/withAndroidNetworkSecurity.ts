import type { ConfigPlugin } from 'expo/config-plugins';

import { withApplicationXmlResource } from './androidResources';

const RELEASE_CONFIG = `
<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">localhost</domain>
    <domain includeSubdomains="false">127.0.0.1</domain>
    <domain includeSubdomains="false">::1</domain>
  </domain-config>
</network-security-config>`;

/** A development build loads its bundle from Metro over HTTP, at any address on the LAN. */
const DEBUG_CONFIG = `
<network-security-config>
  <base-config cleartextTrafficPermitted="true" />
</network-security-config>`;

const withAndroidNetworkSecurity: ConfigPlugin = (config) =>
  withApplicationXmlResource(config, {
    attribute: 'android:networkSecurityConfig',
    name: 'network_security_config',
    xmlBySourceSet: { main: RELEASE_CONFIG, debug: DEBUG_CONFIG, debugOptimized: DEBUG_CONFIG },
  });

export default withAndroidNetworkSecurity;
