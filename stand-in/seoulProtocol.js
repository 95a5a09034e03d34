const { asJson, asXml, seoulResult } = require('./replies');
const { SEOUL_LISTS } = require('./sources');

const MAX_ROWS = 1000;
// The service's documented key for a first look.
const SAMPLE_KEY = 'sample';
const SAMPLE_ROWS = 5;
const SEOUL_PATH = /^\/([^/]+)\/(json|xml)\/(\w+)\/([^/]+)\/([^/]+)\/?$/;

/**
 * Seoul's open data service. Returns the call that a URL makes, or null if it is for another host.
 * A list's `select(dataset)` gives its rows, and a reply holds them under the name `wrapper`.
 */
const routeSeoul = ({ pathname }, keys) => {
  const match = SEOUL_PATH.exec(pathname);
  if (!match) return null;
  const [, key, format, listName] = match;
  const list = SEOUL_LISTS.get(listName);
  const [first, last] = match.slice(4).map(Number);

  const answer = (dataset, { xml, endless }) => {
    const send = xml || format === 'xml' ? asXml : asJson;
    const isSample = key === SAMPLE_KEY;
    if (isSample && last > SAMPLE_ROWS) return send(seoulResult('ERROR-335'));
    if (!isSample && key !== encodeURIComponent(keys.seoul)) return asXml(seoulResult('INFO-100'));
    if (!list) return send(seoulResult('ERROR-310'));
    if (!(first >= 1 && last >= first)) return send(seoulResult('ERROR-334'));
    if (last - first >= MAX_ROWS) return send(seoulResult('ERROR-336'));

    const start = endless ? 0 : first - 1;
    const row = list.select(dataset).slice(start, start + last - first + 1);
    if (row.length === 0) return send(seoulResult('INFO-200'));
    return send({
      [list.wrapper]: { list_total_count: row.length, ...seoulResult('INFO-000'), row },
    });
  };
  return {
    source: list?.source ?? 'unknown',
    page: Math.ceil(first / MAX_ROWS),
    params: {},
    answer,
  };
};

module.exports = { routeSeoul };
