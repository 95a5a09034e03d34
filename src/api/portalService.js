import { toCount, toText } from './fieldValues';
import { PAGE_ROWS } from './limits';
import { asRows } from './replyDocument';
import { SourceFault } from './sourceFault';

const SUCCESS = 0;
const NO_DATA = 3;

// The bike dataset puts a K before the same numbers.
const FAULTS = {
  1: 'serverFault',
  2: 'serverFault',
  4: 'serverFault',
  5: 'serverFault',
  90: 'serverFault',
  99: 'busy',
  20: 'badKey',
  21: 'badKey',
  30: 'badKey',
  31: 'badKey',
  32: 'badKey',
  33: 'badKey',
  22: 'quota',
  23: 'rateLimit',
};

// The portal shows each key encoded and decoded, and people paste either. axios encodes it once.
export const decodedKey = (key) => key.replace(/%[0-7][0-9a-f]/gi, decodeURIComponent);

/** The protocol of the data.go.kr gateway. */
export const portalService = {
  name: 'portal',
  keySetting: 'DATA_GO_KR_KEY',

  request: ({ origin, key }, { path, params }, pageNo) => ({
    url: `${origin}${path}`,
    params: { serviceKey: decodedKey(key), ...params, pageNo, numOfRows: PAGE_ROWS },
  }),

  readPage: (document) => {
    const { header, body } = document?.response ?? document ?? {};
    const gateway = (document?.OpenAPI_ServiceResponse ?? document)?.cmmMsgHeader;
    const code = toText(gateway?.returnReasonCode ?? header?.resultCode);
    if (!/^K?\d{1,3}$/.test(code)) return null;

    const number = Number(code.replace('K', ''));
    if (number === NO_DATA) return { rows: [], total: 0 };
    if (number !== SUCCESS) throw new SourceFault(FAULTS[number] ?? 'refused', `code ${code}`);
    const rows = Array.isArray(body?.items) ? body.items : (body?.items?.item ?? body?.item);
    return { rows: asRows(rows), total: toCount(body?.totalCount) };
  },
};
