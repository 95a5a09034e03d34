import { XMLParser } from 'fast-xml-parser';
import { SourceFault } from './sourceFault';

const TEXT_FAULTS = [
  [/quota exceeded/i, 'quota'],
  [/rate limit exceeded/i, 'rateLimit'],
  [/^\s*(unauthorized|forbidden)/i, 'badKey'],
  [/API not found/i, 'refused'],
];

const STATUS_FAULTS = { 401: 'badKey', 403: 'badKey', 429: 'rateLimit' };

const parseXml = (text) =>
  // No service declares entities, and refusing them means that none can be expanded.
  /<!(DOCTYPE|ENTITY)/i.test(text)
    ? null
    : new XMLParser({ parseTagValue: false }).parse(text, true);

/** The reply as an object, from JSON or XML, or null if it is neither. */
export const parseDocument = (text) => {
  const body = text.trim();
  try {
    return body.startsWith('<') ? parseXml(body) : JSON.parse(body);
  } catch {
    return null;
  }
};

export const isSuccess = (status) => status >= 200 && status < 300;

/** The fault of a reply that carries no result code of its service. */
export const faultWithoutCode = ({ status, text }) => {
  const opening = text.slice(0, 200);
  const byStatus = isSuccess(status) ? 'unreadable' : status >= 500 ? 'serverFault' : 'refused';
  const reason =
    TEXT_FAULTS.find(([pattern]) => pattern.test(opening))?.[1] ??
    STATUS_FAULTS[status] ??
    byStatus;
  return new SourceFault(reason, `HTTP ${status}`);
};

/** One row may come as an object, and none as an empty string. */
export const asRows = (value) => (Array.isArray(value) ? value : value ? [value] : []);
