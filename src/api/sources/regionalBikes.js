import { toCount, toName, toNumber, toText } from '../fieldValues';
import { portalService } from '../portalService';

const DATASET_PATH = '/B551982/pbdo_v2';

// Daejeon lists one. Real names hold 시험 too, as a driving test centre's does.
const TEST_STATION = /(시험용|테스트용?) ?대여소/;

/** Lists every station in the country with its region's code. Only the live check asks for it. */
export const STATION_LIST_ENDPOINT = {
  path: `${DATASET_PATH}/inf_101_00010001_v2`,
  params: { type: 'json' },
};

export const regionalBikes = {
  key: 'portal-bike',
  kind: 'bike',
  service: portalService,
  needsSourceCode: true,
  fields: ['rntstnId', 'rntstnNm', 'lat', 'lot', 'bcyclTpkctNocs'],

  endpoint: ({ area }) => ({
    path: `${DATASET_PATH}/inf_101_00010002_v2`,
    params: { type: 'json', lcgvmnInstCd: area.sourceCode },
  }),

  readRow: (row) => ({
    sourceId: toText(row.rntstnId),
    lat: toNumber(row.lat),
    lng: toNumber(row.lot),
    name: toName(row.rntstnNm),
    availableCount: toCount(row.bcyclTpkctNocs),
  }),

  isClosed: ({ name }) => TEST_STATION.test(name),
};
