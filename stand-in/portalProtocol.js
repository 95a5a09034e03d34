const { asJson, asXml, gatewayError, asText } = require('./replies');
const { PORTAL_OPERATIONS } = require('./sources');

const MAX_ROWS = 1000;
const DEFAULT_ROWS = 10;

/**
 * The data.go.kr gateway. Returns the call that a URL makes. An operation has an `envelope`, and
 * `select(dataset, params)` gives its rows, or null if a parameter is missing or out of range.
 */
const routePortal = ({ pathname, searchParams }, keys) => {
  const { serviceKey, ...params } = Object.fromEntries(searchParams);
  const operation = PORTAL_OPERATIONS.get(pathname);
  const pageNo = Number(params.pageNo ?? 1);
  const numOfRows = Number(params.numOfRows ?? DEFAULT_ROWS);

  const answer = (dataset, { xml, endless }) => {
    if (!operation) return asText('API not found', 404);
    if (!serviceKey) return asText('Unauthorized', 401);
    if (serviceKey !== keys.portal) return asXml(gatewayError(30));

    const { envelope, select } = operation;
    const send = (document) =>
      !xml && params[envelope.formatParam] === 'json'
        ? asJson(document)
        : asXml(document.response ? document : { response: document });
    const rows = select(dataset, params);
    if (!rows || !(pageNo >= 1 && numOfRows >= 1 && numOfRows <= MAX_ROWS)) {
      return send(envelope.refusal);
    }
    const start = endless ? 0 : (pageNo - 1) * numOfRows;
    const totalCount = endless ? (pageNo + 1) * numOfRows : rows.length;
    return send(
      envelope.wrap(rows.slice(start, start + numOfRows), { numOfRows, pageNo, totalCount }),
    );
  };
  return { source: operation?.source ?? 'unknown', page: pageNo, params, answer };
};

module.exports = { routePortal };
