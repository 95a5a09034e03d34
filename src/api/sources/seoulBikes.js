import { toCount, toName, toNumber, toText } from '../fieldValues';
import { seoulService } from '../seoulService';

// A name opens with the number on the station's sign.
const SIGN_NUMBER = /^(\d+) ?\. ?/;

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

  readRow: (row) => {
    const title = toName(row.stationName) ?? '';
    const sign = SIGN_NUMBER.exec(title);
    return {
      sourceId: toText(row.stationId),
      lat: toNumber(row.stationLatitude),
      lng: toNumber(row.stationLongitude),
      name: (sign ? title.slice(sign[0].length) : title) || null,
      signNumber: sign?.[1],
      availableCount: toCount(row.parkingBikeTotCnt),
      dockCount: toCount(row.rackTotCnt),
    };
  },
};
