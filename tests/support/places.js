import { providers } from '../../config/regions.json';
import { METRES_PER_DEGREE } from '../../src/domain/distance';
import { bikeRow, emptyDataset, garageRow, scooterRow, seoulRow } from '../../stand-in/rows';

export const CITY_HALL = { lat: 37.5665, lng: 126.978 };
export const SEJONG = { lat: 36.502, lng: 127.252 };
export const BUSAN = { lat: 35.1796, lng: 129.0756 };

/** South for a negative distance. */
export const northOf = ({ lat, lng }, metres) => ({ lat: lat + metres / METRES_PER_DEGREE, lng });

export const station = (id, metres, bikes) =>
  seoulRow({ id, name: `Station ${id}`, bikes, docks: 15, ...northOf(CITY_HALL, metres) });

export const scooter = (id, place, battery, operator = 'GBIKE') =>
  scooterRow({ id, battery, operator, code: '12', city: '세종', ...place });

/** Socar's, or with type 2 G car's. */
export const garage = (id, place, type = '1') =>
  garageRow({ id, name: `Garage ${id}`, address: '세종대로 110', type, ...place });

/** A few points in Seoul and Sejong, far enough apart that each has a marker of its own. */
export const smallDataset = () => ({
  ...emptyDataset(),
  seoul: [station('EMPTY', 100, 0), station('NEAR', 400, 3), station('FAR', 1700, 7)],
  bikes: {
    3611000000: [
      bikeRow({ id: 'SJ', name: '어진동', bikes: 4, code: '3611000000', ...northOf(SEJONG, -300) }),
    ],
  },
  scooters: {
    '12-GBIKE': [scooter('G1', northOf(SEJONG, 350), 45)],
    '12-ALPACA': [scooter('A1', northOf(SEJONG, 700), 80, 'ALPACA')],
  },
  garages: [garage('SEOUL', northOf(CITY_HALL, -500)), garage('SEJONG', northOf(SEJONG, -700))],
});

/** Alpaca's scooters as its frozen snapshot has them, with `A1` near the rider in Sejong. */
export const frozenFleet = () => {
  const { rows, sourceId, lat, lng } = providers.find(({ id }) => id === 'alpaca').frozenFeed;
  const ids = Array.from({ length: rows - 1 }, (_, index) => (index ? `F${index}` : sourceId));
  const far = ids.map((id) => scooter(id, { lat, lng }, 50, 'ALPACA'));
  return [...smallDataset().scooters['12-ALPACA'], ...far];
};

/** A usable point of every Seoul and Sejong service at each place. */
export const datasetAt = (places) => {
  const rows = (rowAt) => places.map((place, index) => rowAt(`P${index}`, place));
  const code = '3611000000';
  return {
    seoul: rows((id, place) => seoulRow({ id, name: id, bikes: 3, docks: 15, ...place })),
    bikes: { [code]: rows((id, place) => bikeRow({ id, name: id, bikes: 3, code, ...place })) },
    scooters: {
      '12-GBIKE': rows((id, place) => scooter(id, place, 50)),
      '12-ALPACA': rows((id, place) => scooter(id, place, 50, 'ALPACA')),
    },
    garages: rows(garage),
  };
};
