import { toCount } from './fieldValues';
import { PAGE_ROWS } from './limits';
import { asRows } from './replyDocument';
import { SourceFault } from './sourceFault';

const FAULTS = {
  'INFO-100': 'badKey',
  'ERROR-335': 'sampleKey',
  'ERROR-337': 'quota',
  'ERROR-500': 'serverFault',
  'ERROR-600': 'serverFault',
  'ERROR-601': 'serverFault',
};

/** The protocol of Seoul's open data service. */
export const seoulService = {
  name: 'seoul',
  keySetting: 'SEOUL_API_KEY',

  request: ({ origin, key }, { path, range }, pageNo) => {
    const [first, last] = range ?? [(pageNo - 1) * PAGE_ROWS + 1, pageNo * PAGE_ROWS];
    return { url: `${origin}/${encodeURIComponent(key)}/json/${path}/${first}/${last}/` };
  },

  rowRange: (endpoint, first, last) => ({ ...endpoint, range: [first, last] }),

  readPage: (document) => {
    // Each dataset wraps its list in a name of its own.
    const list = Object.values(document ?? {}).find((value) => value?.RESULT);
    const code = list?.RESULT?.CODE ?? document?.RESULT?.CODE ?? document?.CODE;
    if (typeof code !== 'string' || !/^(INFO|ERROR)-\d{3}$/.test(code)) return null;
    if (code === 'INFO-200') return { rows: [], total: null };
    if (code !== 'INFO-000') throw new SourceFault(FAULTS[code] ?? 'refused', code);
    if (!list?.row) return null;
    // The bike list's total counts the page. Only one that no page could hold is the whole list's.
    const count = toCount(list.list_total_count);
    const totals = count > PAGE_ROWS ? { total: count } : { total: null, pageTotal: count };
    return { rows: asRows(list.row), ...totals };
  },
};
