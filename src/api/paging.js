import { MAX_PAGES, MAX_ROWS, PAGE_ROWS, PARALLEL_PAGES } from './limits';
import { SourceFault } from './sourceFault';

const sumOfRows = (pages) => pages.reduce((sum, { rowCount }) => sum + rowCount, 0);

/** How many more pages to ask for together. */
const pagesToAsk = (pages, openingPages) => {
  const [first] = pages;
  const last = pages[pages.length - 1];
  if (last.total === null) return last.rowCount >= PAGE_ROWS ? openingPages : 0;
  if (last.rowCount === 0) return 0;
  // The first page shows the real page size, should the service give fewer rows than asked.
  return Math.max(0, Math.ceil(last.total / first.rowCount) - pages.length);
};

/** An empty page is a hole if rows follow it, or if its own total says that some are still due. */
const hasHole = (pages) =>
  pages.some(
    (page, index) =>
      page.rowCount === 0 &&
      (sumOfRows(pages.slice(index)) > 0 || page.total > index * pages[0].rowCount),
  );

/** Reads a list to its end. `readPage(pageNo)` resolves with `{ rowCount, total }` and any more. */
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
    if (hasHole(pages)) throw new SourceFault('unreadable', 'a page is missing');
  }
  return pages;
};
