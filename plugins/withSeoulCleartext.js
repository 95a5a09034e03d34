const fs = require('node:fs');
const path = require('node:path');
const plist = require('@expo/plist').default;
const { withFinalizedMod, withInfoPlist, withXcodeProject } = require('expo/config-plugins');
const { withApplicationXml } = require('./androidResource');

// Seoul's service has no https. A release build may use plain http for that host alone, and a
// debug build also for Metro and the stand-in.

const SEOUL_HOST = 'openapi.seoul.go.kr';
const DEBUG_PLIST = 'Info-Debug.plist';

const cleartext = (allowed) => ({ $: { cleartextTrafficPermitted: String(allowed) } });

const withAndroidCleartext = (config) => {
  const debug = { 'network-security-config': { 'base-config': cleartext(true) } };
  const domain = { $: { includeSubdomains: 'false' }, _: SEOUL_HOST };
  const main = {
    'network-security-config': {
      'base-config': cleartext(false),
      'domain-config': { ...cleartext(true), domain },
    },
  };
  return withApplicationXml(config, {
    attribute: 'android:networkSecurityConfig',
    name: 'network_security_config',
    documents: { main, debug, debugOptimized: debug },
  });
};

const withReleaseTransport = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.NSAppTransportSecurity = {
      NSAllowsArbitraryLoads: false,
      NSExceptionDomains: { [SEOUL_HOST]: { NSExceptionAllowsInsecureHTTPLoads: true } },
    };
    return mod;
  });

// One Info.plist serves every configuration, so Debug gets a copy, made after all other changes.
const withDebugPlist = (config) =>
  withFinalizedMod(config, [
    'ios',
    (mod) => {
      const folder = path.join(mod.modRequest.platformProjectRoot, mod.modRequest.projectName);
      const info = plist.parse(fs.readFileSync(path.join(folder, 'Info.plist'), 'utf8'));
      info.NSAppTransportSecurity = { NSAllowsArbitraryLoads: true };
      fs.writeFileSync(path.join(folder, DEBUG_PLIST), plist.build(info));
      return mod;
    },
  ]);

const withDebugPlistInUse = (config) =>
  withXcodeProject(config, (mod) => {
    Object.values(mod.modResults.pbxXCBuildConfigurationSection())
      .filter(({ name, buildSettings }) => name === 'Debug' && buildSettings.INFOPLIST_FILE)
      .forEach(({ buildSettings }) => {
        buildSettings.INFOPLIST_FILE = `"${mod.modRequest.projectName}/${DEBUG_PLIST}"`;
      });
    return mod;
  });

const withSeoulCleartext = (config) =>
  [withAndroidCleartext, withReleaseTransport, withDebugPlist, withDebugPlistInUse].reduce(
    (soFar, plugin) => plugin(soFar),
    config,
  );

module.exports = withSeoulCleartext;
