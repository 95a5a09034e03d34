// Reads each feed as the app does, and judges what came.
const { appModule } = require('../lib/appModules');
const { measureTraffic } = require('./traffic');

const { explainFailure, nameFeed, summariseFeed } = appModule('api/feedReport');
const { readFeed } = appModule('api/fetchFeed');
const { sourceFor } = appModule('api/sources');
const { planFeeds, regionFeeds } = appModule('domain/feeds');
const { SEOUL_CITY_HALL } = appModule('domain/korea');

/** Each region's feeds, then the garages round each region's centre. */
const feedsToCheck = (config) => {
  const regions = config.regions.filter(({ enabled }) => enabled);
  // Many places have no garages, so one place that must have some is always asked.
  const places = [...regions, { id: 'seoul', centre: SEOUL_CITY_HALL, ifEmpty: 'FAIL' }];
  const garages = new Map(
    places.flatMap(({ id, centre, ifEmpty = 'ok' }) =>
      planFeeds(config, { kinds: ['car'], centre, radiusM: 0 }).map((feed) => [
        feed.key,
        { feed, name: `${nameFeed(feed)} near ${id}`, ifEmpty },
      ]),
    ),
  );
  return [
    ...regions
      .flatMap((region) => regionFeeds(config, region))
      .map((feed) => ({ feed, name: nameFeed(feed), ifEmpty: 'WARN' })),
    ...garages.values(),
  ];
};

/** The verdict on a feed that was read in full, and any advice. */
const judge = ({ points, tally }, ifEmpty) => {
  if (points.length === 0 && tally.rows > tally.closed) {
    return ['FAIL', "No row is usable. Compare the fields and codes with the service's reference."];
  }
  if (points.length === 0) {
    return [ifEmpty, ifEmpty !== 'ok' && 'There should be rides here.'];
  }
  const isDoubtful = tally.missingFields.size > 0 || tally.unlisted > 0 || points[0].frozen;
  return [isDoubtful ? 'WARN' : 'ok'];
};

/** Resolves with whether the feed was read and had no rows. */
const checkFeed = async ({ feed, name, ifEmpty }, { services, report, record }) => {
  const { outcome, traffic } = await measureTraffic(() =>
    readFeed(feed, services, { keepsTexts: true }).catch((error) => ({ error })),
  );
  if (outcome.error) {
    const failure = explainFailure(outcome.error, sourceFor(feed.sourceKey).service);
    report('FAIL', `${name}: ${failure} [${traffic}]`);
    return false;
  }
  const [verdict, advice] = judge(outcome, ifEmpty);
  report(verdict, `${name}: ${summariseFeed(outcome)}.${advice ? ` ${advice}` : ''} [${traffic}]`);
  record?.(feed, outcome.texts);
  return outcome.tally.rows === 0;
};

const checkFeeds = async (config, context) => {
  const hasKey = ({ feed }) => context.services[sourceFor(feed.sourceKey).service.name].key;
  const allEmpty = new Map();
  // One feed at a time stays under the gateway's limit on calls in a second.
  for (const check of feedsToCheck(config).filter(hasKey)) {
    const { sourceKey } = check.feed;
    const isEmpty = await checkFeed(check, context);
    allEmpty.set(sourceKey, isEmpty && (allEmpty.get(sourceKey) ?? true));
  }
  allEmpty.forEach((isEmpty, sourceKey) => {
    if (isEmpty) context.report('FAIL', `${sourceKey}: every reply was empty.`);
  });
};

module.exports = { checkFeeds };
