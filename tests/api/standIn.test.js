import http from 'node:http';
import { BUILT_IN_CONFIG } from '../../src/api/config/builtInConfig';
import { SOURCES } from '../../src/api/sources';
import { seedDataset } from '../../stand-in/seededData';
import { SOURCES as SERVED } from '../../stand-in/sources';
import { regionById, withStandIn } from '../support/services';

const seeded = seedDataset(BUILT_IN_CONFIG);
const rig = withStandIn(() => seeded);
const get = async (path) => (await fetch(rig.url + path)).text();

const KEY = 'serviceKey=stand%2Bin%2Fportal%3D%3D';
const BIKES = '/B551982/pbdo_v2/inf_101_00010002_v2';
const SCOOTERS = `/1613000/PersonalMobilityInfo/GetPMListByProvider?${KEY}&_type=json`;
const GARAGES = `/1613000/CarSharingInfo/GetCarZoneListByCoord?${KEY}&_type=json&latitude=37.5&longitude=127`;

test.each([
  ['a bad Seoul key, in XML', '/wrong/json/bikeList/1/5/', '<CODE>INFO-100</CODE>'],
  ['over 1,000 Seoul rows', '/stand-in-seoul/json/bikeList/1/1001/', 'ERROR-336'],
  ['a range past the end', '/stand-in-seoul/json/bikeList/3001/4000/', 'INFO-200'],
  ['no portal key', BIKES, 'Unauthorized'],
  ['a key not encoded', `${BIKES}?serviceKey=stand+in/portal==`, '<returnReasonCode>30<'],
  ['a key encoded twice', `${BIKES}?${KEY.replaceAll('%', '%25')}`, '<returnReasonCode>30<'],
  ['a path in the wrong case', `${BIKES.toLowerCase()}?${KEY}`, 'API not found'],
  ['over 1,000 portal rows', `${BIKES}?${KEY}&type=json&numOfRows=1001`, 'K10'],
  ['JSON under the wrong parameter', `${BIKES}?${KEY}&_type=json`, '<?xml'],
  ['scooters with no operator', `${SCOOTERS}&cityCode=12`, '"resultCode":"10"'],
  ['a radius over 10 km', `${GARAGES}&radius=11`, '"resultCode":"10"'],
  ['a fractional radius', `${GARAGES}&radius=1.5`, '"resultCode":"10"'],
])('the stand-in refuses %s', async (_, path, refusal) => {
  expect(await get(path)).toContain(refusal);
});

test("Seoul's total counts the page, and the portal sends ten rows by default", async () => {
  expect(await get('/stand-in-seoul/json/bikeList/1/1000/')).toContain('"list_total_count":1000');
  const { body } = JSON.parse(await get(`${SCOOTERS}&cityCode=12&providerName=GBIKE`)).response;
  expect([body.items.item.length, body.totalCount]).toEqual([10, 2800]);
});

test("it serves each of the app's sources", () => {
  expect(SERVED.map(({ key }) => key).sort()).toEqual(SOURCES.map(({ key }) => key).sort());
});

test('a region of an unknown source gets no rows', () => {
  const regions = [{ ...regionById('sejong-scooter'), sourceKey: 'portal-tram' }];
  expect(seedDataset({ ...BUILT_IN_CONFIG, regions }, { scale: 0.01 }).scooters).toEqual({});
});

test('a slow link set over HTTP sends the same reply, in pieces', async () => {
  const path = '/stand-in-seoul/json/bikeList/1/40/';
  const whole = await get(path);
  await fetch(`${rig.url}/tell`, { method: 'POST', body: '{"source": "all", "kbps": 200}' });
  const pieces = [];
  await new Promise((resolve) =>
    http.get(rig.url + path, (reply) =>
      reply.on('data', (piece) => pieces.push(piece)).on('end', resolve),
    ),
  );
  expect(pieces[0]).toHaveLength(2500);
  expect(Buffer.concat(pieces).toString()).toBe(whole);
});

test('a behaviour is set, cleared and checked over HTTP', async () => {
  const tell = (body) => fetch(`${rig.url}/tell`, { method: 'POST', body: JSON.stringify(body) });
  await tell({ source: 'portal-car', form: 'http-500', delayMs: 1 });
  expect(await get(`${GARAGES}&radius=1`)).toBe('Internal Server Error');
  await tell({ source: 'all' });
  expect(await get(`${GARAGES}&radius=1`)).toContain('"resultCode":"00"');
  expect((await tell({ source: 'all', kbps: 0 })).status).toBe(400);
  expect((await tell({ source: 'trams' })).status).toBe(400);
  expect((await tell({ source: 'all', form: 'fire' })).status).toBe(400);
});
