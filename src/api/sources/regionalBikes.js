import { toCount, toName, toNumber, toText } from '../fieldValues';
import { portalService } from '../portalService';

export const regionalBikes = {
  key: 'portal-bike',
  kind: 'bike',
  service: portalService,
  needsSourceCode: true,
  fields: ['rntstnId', 'rntstnNm', 'lat', 'lot', 'bcyclTpkctNocs'],

  endpoint: ({ area }) => ({
    path: '/B551982/pbdo_v2/inf_101_00010002_v2',
    params: { type: 'json', lcgvmnInstCd: area.sourceCode },
  }),

  readRow: (row) => ({
    sourceId: toText(row.rntstnId),
    lat: toNumber(row.lat),
    lng: toNumber(row.lot),
    name: toName(row.rntstnNm),
    availableCount: toCount(row.bcyclTpkctNocs),
  }),
};
