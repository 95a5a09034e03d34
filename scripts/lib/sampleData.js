const { createHash } = require('node:crypto');
const builtInFile = require('../../config/regions.json');
const { loadRecordings } = require('../../stand-in/recordings');
const { seedDataset } = require('../../stand-in/seededData');
const { createStandIn } = require('../../stand-in/standIn');
const { appModule } = require('./appModules');
const { readTextFile, typedPath } = require('./command');
const { loadKeys } = require('./dataKeys');
const { readSampleArgs } = require('./sampleArgs');

const readConfigFile = (file) => {
  const text = readTextFile(typedPath(file));
  const { config, problems } = appModule('api/config/regionConfigReader').readRegionConfigText(
    text,
  );
  if (!config) throw new Error(`${file}: ${problems.join('\n')}`);
  return config;
};

/**
 * Reads `--data DIR` and `--config FILE`, and returns the stand-in that a development run should
 * serve, or null when the keys call for the real services.
 */
const chooseSampleData = (args) => {
  const values = readSampleArgs(args);
  const hasFlags = Object.keys(values).length > 0;
  const hasKey = loadKeys({ quiet: hasFlags });
  if (hasKey && !hasFlags) return null;

  const config = values.config ? readConfigFile(values.config) : builtInFile;
  const dataset = values.data ? loadRecordings(typedPath(values.data)) : seedDataset(config);
  // The app files what it saves under the address it came from, so each dataset gets its own.
  const digest = createHash('sha256').update(JSON.stringify({ config, dataset })).digest('hex');
  const prefix = hasFlags ? `/stand-in-${digest.slice(0, 8)}` : '/stand-in';
  return {
    standIn: createStandIn({ dataset, config }),
    prefix,
    description: values.data ? `the recordings in ${values.data}` : 'sample data',
    envFor: (origin) => ({
      ...process.env,
      SEOUL_API_KEY: '',
      DATA_GO_KR_KEY: '',
      ...(values.config && { REGION_CONFIG_URL: '' }),
      STAND_IN_URL: origin + prefix,
    }),
  };
};

module.exports = { chooseSampleData };
