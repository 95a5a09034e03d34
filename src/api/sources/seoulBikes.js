import { toCount, toName, toNumber, toText } from '../fieldValues';
import { seoulService } from '../seoulService';

const STATION_NUMBER = /^\d+ ?\. ?/;

export const seoulBikes = {
  key: 'seoul-bike',
  kind: 'bike',
  service: seoulService,
  // No reply gives the city's total, and stations near each other lie on different pages.
  openingPages: 3,
  fields: [
    'stationId',
    'stationName',
    'parkingBikeTotCnt',
    'rackTotCnt',
    'stationLatitude',
    'stationLongitude',
  ],

  endpoint: () => ({ path: 'bikeList' }),

  readRow: (row) => ({
    sourceId: toText(row.stationId),
    lat: toNumber(row.stationLatitude),
    lng: toNumber(row.stationLongitude),
    name: toName(row.stationName)?.replace(STATION_NUMBER, '') || null,
    availableCount: toCount(row.parkingBikeTotCnt),
    dockCount: toCount(row.rackTotCnt),
  }),
};
