import { wentUnanswered } from '../../api/sourceFault';
import { selectFeeds } from '../selectors/query';
import { OCCASIONS, refresh } from './refreshing';

// A phone says that it is back online a little before requests work.
export const RECOVERY_DELAYS_MS = [0, 2000, 4000, 8000];

/** One try since the phone came back online. `tries` went before it. */
export const tryToRecover = async (app, tries) => {
  // A city that failed for want of a signal is worth offering again.
  if (tries === 0) app.trips.forgetDeadEnds();
  const isWorthATry = (feed) => tries === 0 || wentUnanswered(app.feedCache.stateOf(feed).fault);
  await refresh(app, OCCASIONS.backOnline, isWorthATry);
  if (app.read(({ connection }) => connection.recoveryTries) !== tries) return;
  const unanswered = app.read(selectFeeds).some(({ fault }) => wentUnanswered(fault));
  const again = unanswered && tries + 1 < RECOVERY_DELAYS_MS.length;
  app.connection.noteRecoveryTries(again ? tries + 1 : null);
};
