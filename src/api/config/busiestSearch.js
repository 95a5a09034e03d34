import { garageProviders, providersOf } from '../../domain/coverage';
import { METRES_PER_DEGREE, RADIANS, metresBetween } from '../../domain/distance';
import { RADIUS_CHOICES_M } from '../../domain/userPrefs';

const TURN = 2 * Math.PI;

const bearing = (from, to) =>
  Math.atan2(to.lat - from.lat, (to.lng - from.lng) * Math.cos(from.lat * RADIANS));

/** Walks round one circle's edge, and gives the most feeds of the circles that cover any spot. */
const mostFeedsOnEdge = ({ centre, reachM }, circles) => {
  let feeds = 0;
  const crossings = [];
  for (const other of circles) {
    // Far quicker than the distance, and true of most pairs.
    if (Math.abs(centre.lat - other.centre.lat) * METRES_PER_DEGREE > reachM + other.reachM)
      continue;
    const apart = metresBetween(centre, other.centre);
    if (apart + reachM <= other.reachM) feeds += other.feeds;
    else if (apart <= reachM + other.reachM && apart + other.reachM > reachM) {
      const cosine = (apart ** 2 + reachM ** 2 - other.reachM ** 2) / (2 * apart * reachM);
      const half = Math.acos(Math.max(-1, Math.min(1, cosine)));
      const enters = (bearing(centre, other.centre) - half + TURN) % TURN;
      const leaves = (enters + 2 * half) % TURN;
      // The walk starts at angle 0, which this circle covers.
      if (leaves < enters) feeds += other.feeds;
      crossings.push([enters, other.feeds], [leaves, -other.feeds]);
    }
  }
  let most = feeds;
  for (const [, change] of crossings.sort((a, b) => a[0] - b[0] || b[1] - a[1])) {
    feeds += change;
    most = Math.max(most, feeds);
  }
  return most;
};

/**
 * The most `feeds` that a search at the widest radius could plan anywhere, and a `region` there.
 * Each region is searched from within a circle, and the spot under most circles is always on the
 * edge of one. It stops at the first count over `limit`.
 */
export const busiestSearch = (config, limit = Infinity) => {
  const circles = config.regions
    .filter(({ enabled }) => enabled)
    .map((region) => ({
      region,
      centre: region.centre,
      reachM: region.boundsRadiusKm * 1000 + Math.max(...RADIUS_CHOICES_M),
      feeds: providersOf(config, region).length,
    }))
    .filter(({ feeds }) => feeds > 0);

  const garageFeeds = Math.min(1, garageProviders(config).length);
  let busiest = { feeds: garageFeeds, region: null };
  for (const circle of circles) {
    const feeds = garageFeeds + mostFeedsOnEdge(circle, circles);
    if (feeds > busiest.feeds) busiest = { feeds, region: circle.region };
    if (feeds > limit) break;
  }
  return busiest;
};
