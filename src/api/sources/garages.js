import { GARAGE_SOURCE_KEY } from '../../domain/feeds';
import { CELL_REACH_KM } from '../../domain/garageCells';
import { toCode, toName, toNumber, toText } from '../fieldValues';
import { portalService } from '../portalService';

// Closed garages stay in the data, marked only in their names.
const CLOSED = /운영 ?종료|폐쇄/;

export const garages = {
  key: GARAGE_SOURCE_KEY,
  kind: 'car',
  service: portalService,
  needsSourceName: true,
  fields: ['zoneId', 'zoneName', 'address', 'latitude', 'longitude', 'type'],

  endpoint: ({ area }) => ({
    path: '/1613000/CarSharingInfo/GetCarZoneListByCoord',
    params: {
      _type: 'json',
      latitude: area.centre.lat,
      longitude: area.centre.lng,
      radius: CELL_REACH_KM,
    },
  }),

  readRow: (row) => ({
    sourceId: toText(row.zoneId),
    sourceName: toCode(row.type),
    lat: toNumber(row.latitude),
    lng: toNumber(row.longitude),
    name: toName(row.zoneName),
    address: toName(row.address),
  }),

  isClosed: ({ name }) => CLOSED.test(name),
};
