import { PAGE_ROWS } from './limits';
import { asRows } from './replyDocument';
import { SourceFault } from './sourceFault';

const FAULTS = {
  'INFO-100': 'badKey',
  'ERROR-337': 'quota',
  'ERROR-500': 'serverFault',
  'ERROR-600': 'serverFault',
  'ERROR-601': 'serverFault',
};

/** The protocol of Seoul's open data service. */
export const seoulService = {
  name: 'seoul',
  keySetting: 'SEOUL_API_KEY',

  request: ({ origin, key }, { path }, pageNo) => {
    const range = `${(pageNo - 1) * PAGE_ROWS + 1}/${pageNo * PAGE_ROWS}`;
    return { url: `${origin}/${encodeURIComponent(key)}/json/${path}/${range}/` };
  },

  // Its total counts the page and not the city, so none is passed on.
  readPage: (document) => {
    const list = document?.rentBikeStatus;
    const code = list?.RESULT?.CODE ?? document?.RESULT?.CODE ?? document?.CODE;
    if (typeof code !== 'string' || !/^(INFO|ERROR)-\d{3}$/.test(code)) return null;
    if (code === 'INFO-200') return { rows: [], total: null };
    if (code !== 'INFO-000') throw new SourceFault(FAULTS[code] ?? 'refused', code);
    return list?.row ? { rows: asRows(list.row), total: null } : null;
  },
};
