// How the portal's datasets wrap their rows, refuse a call, and name the parameter for JSON.
const { resultHeader } = require('./replies');

const TRANSPORT_ENVELOPE = {
  formatParam: '_type',
  refusal: { response: { header: resultHeader('10', 'INVALID_REQUEST_PARAMETER_ERROR') } },
  wrap: (item, counts) => ({
    response: {
      header: resultHeader('00', 'NORMAL SERVICE.'),
      body: {
        items: item.length > 0 ? { item: item.length === 1 ? item[0] : item } : '',
        ...counts,
      },
    },
  }),
};

const BIKE_ENVELOPE = {
  formatParam: 'type',
  refusal: { header: resultHeader('K10', 'INVALID_REQUEST_PARAMETER_ERROR') },
  wrap: (item, counts) =>
    item.length > 0
      ? { header: resultHeader('K0', 'NORMAL_SERVICE'), body: { ...counts, item } }
      : { header: resultHeader('K3', 'NODATA_ERROR') },
};

module.exports = { BIKE_ENVELOPE, TRANSPORT_ENVELOPE };
