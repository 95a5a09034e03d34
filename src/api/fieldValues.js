import { MAX_TEXT_LENGTH } from '../domain/mobilityPoint';
import { plainText, shortened } from '../utils/plainText';

/** Null for a blank, and NaN for anything else that is not a number. */
export const toNumber = (value) => {
  if (typeof value === 'string') return value.trim() === '' ? null : Number(value);
  if (typeof value === 'number') return value;
  return value === undefined || value === null ? null : NaN;
};

/** A count that cannot be read is unknown; the station is still there. */
export const toCount = (value) => {
  const count = toNumber(value);
  return Number.isInteger(count) && count >= 0 ? count : null;
};

export const toText = (value) => {
  if (typeof value === 'number') return String(value);
  return typeof value === 'string' ? value.trim() || null : null;
};

/** A code, spelt so that two can be compared: 1, "1" and "01" are the same. */
export const toCode = (value) => toText(value)?.replace(/^0+(?=\d+$)/, '') ?? null;

/** Text that a rider will read. */
export const toName = (value) => shortened(plainText(toText(value) ?? ''), MAX_TEXT_LENGTH) || null;
