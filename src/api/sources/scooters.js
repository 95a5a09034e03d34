import { toNumber, toText } from '../fieldValues';
import { portalService } from '../portalService';

const DATASET_PATH = '/1613000/PersonalMobilityInfo';

/** Lists each city and operator that has data. Only the live check asks for it. */
export const SCOOTER_CITIES_ENDPOINT = {
  path: `${DATASET_PATH}/GetPMProvider`,
  params: { _type: 'json' },
};

export const scooters = {
  key: 'portal-scooter',
  kind: 'scooter',
  service: portalService,
  needsSourceCode: true,
  needsSourceName: true,
  fields: ['vehicleid', 'latitude', 'longitude', 'battery'],

  endpoint: ({ area, providers }) => ({
    path: `${DATASET_PATH}/GetPMListByProvider`,
    params: { _type: 'json', cityCode: area.sourceCode, providerName: providers[0].sourceName },
  }),

  readRow: (row) => ({
    sourceId: toText(row.vehicleid),
    lat: toNumber(row.latitude),
    lng: toNumber(row.longitude),
    batteryPct: toNumber(row.battery),
  }),
};
