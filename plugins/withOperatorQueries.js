const { withAndroidManifest } = require('expo/config-plugins');
const { appModule } = require('../scripts/lib/appModules');

/** Android 11 and later hide an app unless the manifest names it, so it could not be launched. */
const withOperatorQueries = (config) =>
  withAndroidManifest(config, (mod) => {
    const { BUILT_IN_PACKAGES } = appModule('api/config/builtInConfig');
    const { manifest } = mod.modResults;
    const [queries = {}, ...others] = manifest.queries ?? [];
    const named = (queries.package ?? []).map((entry) => entry.$['android:name']);
    const packages = [...new Set([...named, ...BUILT_IN_PACKAGES])];
    queries.package = packages.map((name) => ({ $: { 'android:name': name } }));
    manifest.queries = [queries, ...others];
    return mod;
  });

module.exports = withOperatorQueries;
