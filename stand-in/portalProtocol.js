const { kmBetween } = require('./geometry');
const { asJson, asXml, gatewayError, asText, resultHeader } = require('./replies');

const MAX_ROWS = 1000;
const DEFAULT_ROWS = 10;
const MAX_RADIUS_KM = 10;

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

const garagesAround = (dataset, { latitude, longitude, radius }) => {
  if (!latitude || !longitude || !/^\d+$/.test(radius) || radius > MAX_RADIUS_KM) return null;
  const centre = { lat: Number(latitude), lng: Number(longitude) };
  // A row with no usable position is sent to everyone, so that tests can serve one.
  return dataset.garages.filter(
    (row) => !(kmBetween(centre, { lat: row.latitude, lng: row.longitude }) > radius),
  );
};

// `select` gives a call's rows, or null if a required parameter is missing or out of range.
const OPERATIONS = {
  '/B551982/pbdo_v2/inf_101_00010002_v2': {
    source: 'portal-bike',
    envelope: BIKE_ENVELOPE,
    select: ({ bikes }, { lcgvmnInstCd }) =>
      lcgvmnInstCd ? (bikes[lcgvmnInstCd] ?? []) : Object.values(bikes).flat(),
  },
  '/1613000/PersonalMobilityInfo/GetPMListByProvider': {
    source: 'portal-scooter',
    envelope: TRANSPORT_ENVELOPE,
    select: ({ scooters }, { cityCode, providerName }) =>
      cityCode && providerName ? (scooters[`${cityCode}-${providerName}`] ?? []) : null,
  },
  '/1613000/PersonalMobilityInfo/GetPMProvider': {
    source: 'scooter-cities',
    envelope: TRANSPORT_ENVELOPE,
    select: ({ scooters }) =>
      Object.values(scooters)
        .flatMap((rows) => rows.slice(0, 1))
        .map(({ citycode, cityname, providername }) => ({ citycode, cityname, providername })),
  },
  '/1613000/CarSharingInfo/GetCarZoneListByCoord': {
    source: 'portal-car',
    envelope: TRANSPORT_ENVELOPE,
    select: garagesAround,
  },
};

/** The data.go.kr gateway. Returns the call that a URL makes. */
const routePortal = ({ pathname, searchParams }, keys) => {
  const { serviceKey, ...params } = Object.fromEntries(searchParams);
  const operation = OPERATIONS[pathname];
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
