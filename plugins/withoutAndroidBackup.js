const { withApplicationXml } = require('./androidResource');

const EVERYTHING = {
  exclude: ['root', 'file', 'database', 'sharedpref'].map((domain) => ({
    $: { domain, path: '.' },
  })),
};

/** From Android 12, `allowBackup: false` no longer stops a transfer to a new phone. These rules do. */
const withoutAndroidBackup = (config) =>
  withApplicationXml(config, {
    attribute: 'android:dataExtractionRules',
    name: 'data_extraction_rules',
    documents: {
      main: {
        'data-extraction-rules': { 'cloud-backup': EVERYTHING, 'device-transfer': EVERYTHING },
      },
    },
  });

module.exports = withoutAndroidBackup;
