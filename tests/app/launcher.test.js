import { Platform } from 'react-native';
import { providers } from '../../config/regions.json';
import { fakeTheClocks, startModel, wait } from '../support/modelRig';
import { leaveAndReturn, phone } from '../support/phone';

fakeTheClocks();

const onAndroid = Platform.OS === 'android';

// What opens each installed app directly. The others have no known link on the platform.
const SCHEMES = { seoulbike: 'bikeseoul://action', socar: 'socar-v2://', gcar: 'greencar://' };
const PACKAGES = {
  seoulbike: 'com.dki.spb_android',
  socar: 'socar.Socar',
  gcar: 'com.greencar',
  tashu: 'kr.or.newtashu.app',
  eoulling: 'kr.sejongbike.bike',
  gcoo: 'io.gbike.gcooter',
  alpaca: 'com.trianglewide.sbike',
};

let app;
beforeEach(async () => {
  app = await startModel();
});
afterEach(() => app.stop());

describe.each(providers)('$id', ({ id, iosStoreUrl, androidStoreUrl }) => {
  const store = onAndroid ? androidStoreUrl : iosStoreUrl;
  const byPackage = onAndroid ? PACKAGES[id] : undefined;
  const open = () => app.openOperator(app.state().config.providers.find((one) => one.id === id));
  const outcome = () => [phone.opened, app.state().toast?.text];

  test('installed', async () => {
    phone.installed = [SCHEMES[id], PACKAGES[id]];
    await open();
    expect(outcome()).toEqual([[SCHEMES[id] ?? byPackage ?? store], undefined]);
  });

  test('installed, but deaf to its scheme', async () => {
    phone.installed = [PACKAGES[id]];
    await open();
    expect(outcome()).toEqual([[byPackage ?? store], undefined]);
  });

  test('missing', async () => {
    await open();
    expect(outcome()).toEqual([[store], undefined]);
  });

  test('cancelled', async () => {
    jest.spyOn(performance, 'now').mockImplementation(() => phone.uptimeMs);
    phone.cancelsPrompt = true;
    await open();
    performance.now.mockRestore();
    if (SCHEMES[id] && !onAndroid) {
      expect(outcome()).toEqual([[], 'The app was not opened.']);
      await app.state().toast.action.run();
    }
    expect(phone.opened).toEqual([store]);
  });

  test('nothing opens', async () => {
    phone.storeOpens = false;
    await open();
    expect(outcome()).toEqual([[], "Couldn't open the app."]);
  });
});

test('a double tap opens one thing, and a return to the app frees the button', async () => {
  const [provider] = app.state().config.providers;
  app.openOperator(provider);
  app.openOperator(provider);
  await wait(300);
  await app.openOperator(provider);
  expect(phone.opened).toHaveLength(1);

  leaveAndReturn();
  await app.openOperator(provider);
  expect(phone.opened).toHaveLength(2);
});
