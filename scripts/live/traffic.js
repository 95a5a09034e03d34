const diagnostics = require('node:diagnostics_channel');

// Node publishes each response here before axios unpacks it and removes its Content-Encoding.
const RESPONSES = 'http.client.response.finish';

/** Runs `work`, and resolves with its `outcome` and a `traffic` text: time, bytes, compression. */
const measureTraffic = async (work) => {
  let bytes = 0;
  const encodings = new Set();
  const watch = ({ response }) => {
    encodings.add(response.headers['content-encoding'] ?? 'identity');
    response.on('data', (chunk) => (bytes += chunk.length));
  };
  const start = performance.now();
  diagnostics.subscribe(RESPONSES, watch);
  const outcome = await work().finally(() => diagnostics.unsubscribe(RESPONSES, watch));

  const seconds = ((performance.now() - start) / 1000).toFixed(1);
  encodings.delete('identity');
  const packing =
    encodings.size > 0 ? `compressed (${[...encodings].join(' ')})` : 'not compressed';
  return { outcome, traffic: `${seconds} s, ${bytes.toLocaleString('en')} bytes, ${packing}` };
};

module.exports = { measureTraffic };
