// The holes that no page's total shows. paging.js finds those that one does.
import { ageAt } from '../domain/freshness';
import { PAGE_ROWS } from './limits';
import { SourceFault } from './sourceFault';

const STATIONS_STAY_MS = 24 * 60 * 60 * 1000;

/** A few vehicles cross between pages. So many repeats mean one page sent in place of another. */
export const refuseRepeatedPage = ({ repeated }) => {
  if (repeated > PAGE_ROWS / 2) throw new SourceFault('incomplete', `${repeated} rows repeated`);
};

/** Stations are built and removed a few at a time, so a fifth of them do not vanish in a day. */
export const refuseLostStations = (feed, points, previous) => {
  if (feed.kind !== 'bike' || !previous) return;
  const before = previous.points.length;
  const isRecent = ageAt(Date.now(), previous.savedAt) < STATIONS_STAY_MS;
  if (isRecent && before > 0 && (before - points.length) * 5 >= before) {
    throw new SourceFault('incomplete', `${points.length} stations, down from ${before}`);
  }
};

/**
 * With no total, a list that ends with a full page looks like one whose next page was lost. Asking
 * for its last row and the next tells them apart: only a list that ends there gives one row.
 */
export const refuseFalseEnd = async ({ service, endpoint }, rowCount, readFrom) => {
  if (!service.rowRange || rowCount === 0 || rowCount % PAGE_ROWS !== 0) return;
  const { rows } = await readFrom(service.rowRange(endpoint, rowCount, rowCount + 1));
  if (rows.length !== 1) throw new SourceFault('incomplete', `nothing after row ${rowCount}`);
};
