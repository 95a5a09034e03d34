import { MAX_PAGES, MAX_ROWS, PAGE_ROWS, PARALLEL_PAGES } from './limits';
import { SourceFault } from './sourceFault';

// A live list can shift a little between pages.
const LEAST_SHARE_OF_ROWS = 0.99;

export const sumOfRows = (pages) => pages.reduce((sum, { rowCount }) => sum + rowCount, 0);

/** Asking for these at once spares a refresh the wait for the first page's total. */
export const pagesFilledBy = (copy) => Math.ceil((copy?.points.length || 1) / PAGE_ROWS);

const highestTotal = (pages) => Math.max(0, ...pages.map(({ total }) => total ?? 0));

/** How many more pages to ask for together. */
const pagesToAsk = (pages, openingPages) => {
  const [first] = pages;
  const last = pages[pages.length - 1];
  if (first.rowCount === 0 || last.rowCount === 0) return 0;
  const total = highestTotal(pages);
  if (total < sumOfRows(pages)) return last.rowCount >= PAGE_ROWS ? openingPages : 0;
  // The first page shows the real page size, should the service give fewer rows than asked.
  return Math.max(0, Math.ceil(total / first.rowCount) - pages.length);
};

/** The most rows that any page vouches for. One with no total vouches for full pages before it. */
const rowsDue = (pages) =>
  Math.max(
    ...pages.map(({ total, pageTotal, rowCount }, index) => {
      const own = Math.max(rowCount, pageTotal ?? 0);
      return total ?? (own > 0 ? index * PAGE_ROWS + own : 0);
    }),
  );

/**
 * Reads a list to its end, and rejects if it has a hole. `readPage(pageNo)` resolves with
 * `{ rowCount, total, pageTotal }` and any more; services.js explains the totals.
 */
export const readEveryPage = async (readPage, openingPages = 1) => {
  const pages = [];
  for (let due = openingPages; due > 0; due = pagesToAsk(pages, openingPages)) {
    if (pages.length + due > MAX_PAGES)
      throw new SourceFault('tooLarge', `over ${MAX_PAGES} pages`);
    const batch = Array.from({ length: Math.min(due, PARALLEL_PAGES) }, (_, index) =>
      readPage(pages.length + index + 1),
    );
    pages.push(...(await Promise.all(batch)));
    if (sumOfRows(pages) > MAX_ROWS) throw new SourceFault('tooLarge', `over ${MAX_ROWS} rows`);
  }
  if (sumOfRows(pages) < rowsDue(pages) * LEAST_SHARE_OF_ROWS) {
    throw new SourceFault('incomplete', `${sumOfRows(pages)} of ${rowsDue(pages)} rows`);
  }
  return pages;
};
