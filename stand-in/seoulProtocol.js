const { asJson, asXml, seoulResult } = require('./replies');

const MAX_ROWS = 1000;
const SEOUL_PATH = /^\/([^/]+)\/(json|xml)\/(\w+)\/([^/]+)\/([^/]+)\/?$/;

/** Seoul's `bikeList`. Returns the call that a URL makes, or null if it is not for this service. */
const routeSeoul = ({ pathname }, keys) => {
  const match = SEOUL_PATH.exec(pathname);
  if (!match) return null;
  const [, key, format, service] = match;
  const [first, last] = match.slice(4).map(Number);

  const answer = (dataset, { xml, endless }) => {
    const send = xml || format === 'xml' ? asXml : asJson;
    if (key !== encodeURIComponent(keys.seoul)) return asXml(seoulResult('INFO-100'));
    if (service !== 'bikeList') return send(seoulResult('ERROR-310'));
    if (!(first >= 1 && last >= first)) return send(seoulResult('ERROR-334'));
    if (last - first >= MAX_ROWS) return send(seoulResult('ERROR-336'));

    const start = endless ? 0 : first - 1;
    const row = dataset.seoul.slice(start, start + last - first + 1);
    if (row.length === 0) return send(seoulResult('INFO-200'));
    return send({
      rentBikeStatus: { list_total_count: row.length, ...seoulResult('INFO-000'), row },
    });
  };
  return { source: 'seoul-bike', page: Math.ceil(first / MAX_ROWS), params: {}, answer };
};

module.exports = { routeSeoul };
