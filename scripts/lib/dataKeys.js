const { appModule } = require('./appModules');
const { loadEnvFile, readSettings } = require('./settings');

const { SERVICES, chooseServices } = appModule('api/services');

/** Reads `.env`, says why any data key is missing, and returns whether at least one is set. */
const loadKeys = ({ quiet = false } = {}) => {
  const envFile = loadEnvFile();
  const { missingSettings } = chooseServices(readSettings(), false);
  if (missingSettings.length > 0 && !quiet) {
    console.log(`Not set: ${missingSettings.join(', ')}. ${envFile}`);
  }
  return missingSettings.length < SERVICES.length;
};

module.exports = { loadKeys };
