module.exports = require('../scripts/lib/sampleSite').buildSampleSite;
