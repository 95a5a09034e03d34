import { ageAt } from '../domain/freshness';
import { KEEP_PAGES_MS } from './limits';

const sweep = (keptPages) =>
  keptPages.forEach(({ pages, reading, failed, cancel }, feedKey) => {
    pages.forEach(({ finishedAt }, pageNo) => {
      if (ageAt(Date.now(), finishedAt) >= KEEP_PAGES_MS) pages.delete(pageNo);
    });
    if (!failed || pages.size > 0 || reading.size > 0) return;
    cancel();
    keptPages.delete(feedKey);
  });

/**
 * Opens a feed's place in `keptPages` for one read. It takes over the pages that a failed read
 * finished in the last minute, and cancels those that are still arriving: they may be on a dead
 * connection, and would share the link with their own replacements.
 */
export const openPageStore = (keptPages, feedKey, cancel) => {
  sweep(keptPages);
  const earlier = keptPages.get(feedKey);
  if (earlier?.failed) earlier.cancel();
  const entry = { pages: new Map(earlier?.pages), reading: new Set(), failed: false, cancel };
  keptPages.set(feedKey, entry);

  return {
    inherited: entry.pages.size > 0,

    /** The kept page of that number, or else the one that `read` gives. */
    page: async (pageNo, read) => {
      if (entry.pages.has(pageNo)) return entry.pages.get(pageNo).page;
      entry.reading.add(pageNo);
      const page = await read(pageNo).finally(() => entry.reading.delete(pageNo));
      // An empty page costs nothing to ask for again, and may be a hole.
      if (page.rowCount > 0) entry.pages.set(pageNo, { page, finishedAt: Date.now() });
      return page;
    },

    hasFailed: () => entry.failed,

    /** Leaves the pages for a retry, with those still arriving: their calls are already spent. */
    keep: () => {
      entry.failed = true;
    },

    drop: () => {
      cancel();
      if (keptPages.get(feedKey) === entry) keptPages.delete(feedKey);
    },
  };
};
