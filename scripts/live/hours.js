const NAMED_SPANS = 3;

// The times stay as the service writes them, since their form is not confirmed.
const spanOf = ({ opens, closes }) =>
  opens || closes ? `${opens ?? '?'} to ${closes ?? '?'}` : 'not given';

/** The commonest operating hours among stations, each of which has `opens` and `closes` or null. */
const describeHours = (stations) => {
  const counts = new Map();
  stations.map(spanOf).forEach((span) => counts.set(span, (counts.get(span) ?? 0) + 1));
  const spans = Array.from(counts).sort(([, one], [, other]) => other - one);
  const named = spans
    .slice(0, NAMED_SPANS)
    .map(([span, count]) => `${span} (${count} of ${stations.length} stations)`);
  const more = spans.length - named.length;
  return [...named, ...(more > 0 ? [`and ${more} more`] : [])].join(', ');
};

module.exports = { describeHours };
