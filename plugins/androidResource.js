const path = require('node:path');
const { AndroidConfig, XML, withAndroidManifest } = require('expo/config-plugins');

/**
 * Writes `res/xml/<name>.xml` into each source set of `documents`, and points an attribute of the
 * manifest's <application> at it.
 */
const withApplicationXml = (config, { attribute, name, documents }) =>
  withAndroidManifest(config, async (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$[attribute] = `@xml/${name}`;
    if (mod.modRequest.introspect) return mod;

    for (const [sourceSet, xml] of Object.entries(documents)) {
      const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src', sourceSet, 'res/xml');
      await XML.writeXMLAsync({ path: path.join(folder, `${name}.xml`), xml });
    }
    return mod;
  });

module.exports = { withApplicationXml };
