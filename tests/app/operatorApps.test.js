import { Platform } from 'react-native';
import { providers, regions } from '../../config/regions.json';
import { bikeRow } from '../../stand-in/rows';
import { phone } from '../support/phone';
import { CITY_HALL, SEJONG, northOf, smallDataset } from '../support/places';
import { launchAt, see, tap, withServices } from '../support/wholeApp';

const { centre: DAEJEON, sourceCode: code } = regions.find(({ id }) => id === 'daejeon');

const OPERATORS = [
  ['seoulbike:NEAR', CITY_HALL, 'com.dki.spb_android', 'bikeseoul://action'],
  ['socar:SEOUL', CITY_HALL, 'socar.Socar', 'socar-v2://'],
  ['gcar:GREEN', CITY_HALL, 'com.greencar', 'greencar://'],
  ['tashu:DJ', DAEJEON, 'kr.or.newtashu.app'],
  ['eoulling:SJ', SEJONG, 'kr.sejongbike.bike'],
  ['gcoo:G1', SEJONG, 'io.gbike.gcooter'],
  ['alpaca:A1', SEJONG, 'com.trianglewide.sbike'],
]
  .map(([point, place, androidPackage, scheme]) => ({
    id: point.split(':')[0],
    point,
    place,
    link: scheme ?? (Platform.OS === 'android' ? androidPackage : null),
  }))
  .filter(({ link }) => link);

withServices(() => {
  const dataset = smallDataset();
  const latitude = northOf(CITY_HALL, 800).lat.toFixed(6);
  dataset.garages.push({ ...dataset.garages[0], zoneId: 'GREEN', latitude, type: '2' });
  dataset.bikes[code] = [bikeRow({ id: 'DJ', name: '둔산동', bikes: 2, code, ...DAEJEON })];
  return dataset;
});

test('every provider with a direct link on this platform is tried', () => {
  const linked = providers.filter(
    ({ deepLinkScheme, androidStoreUrl }) =>
      deepLinkScheme || (Platform.OS === 'android' && androidStoreUrl.includes('details?id=')),
  );
  expect(OPERATORS.map(({ id }) => id).sort()).toEqual(linked.map(({ id }) => id).sort());
});

test.each(OPERATORS)('8. Operator app installed: $id', async ({ point, place, link }) => {
  phone.installed = OPERATORS.map((operator) => operator.link);
  await launchAt(place);
  await see(`marker-${point}`);
  await tap(`marker-${point}`);
  await tap('open-app');
  expect(phone.opened).toEqual([link]);
});
