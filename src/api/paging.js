import { MAX_PAGES, MAX_ROWS, PAGE_ROWS, PARALLEL_PAGES } from './limits';
import { fetchPage } from './servicePage';
import { SourceFault } from './sourceFault';

export const sumOfRows = (pages) => pages.reduce((sum, { rowCount }) => sum + rowCount, 0);

/** Asking for these at once spares the wait for the first page's total. */
export const pagesFilledBy = (rows) => Math.ceil((rows || 1) / PAGE_ROWS);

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
export const rowsDue = (pages) =>
  Math.max(
    ...pages.map(({ total, pageTotal, rowCount }, index) => {
      const own = Math.max(rowCount, pageTotal ?? 0);
      return total ?? (own > 0 ? index * PAGE_ROWS + own : 0);
    }),
  );

/**
 * With no total, a list that ends with a full page looks like one whose next page was lost. Asking
 * for its last row and the next tells them apart: only a list that ends there gives one row.
 */
export const endsEarly = async (call, rowCount) => {
  const { service, endpoint } = call;
  if (!service.rowRange || rowCount === 0 || rowCount % PAGE_ROWS !== 0) return false;
  const lastAndNext = service.rowRange(endpoint, rowCount, rowCount + 1);
  const { rows } = await fetchPage({ ...call, endpoint: lastAndNext });
  return rows.length !== 1;
};

/**
 * Reads a list to its end. `readPage(pageNo)` resolves with `{ rowCount, total, pageTotal }` and
 * any more; services.js explains the totals.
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
  return pages;
};
