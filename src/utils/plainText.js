// Direction marks would reorder the text around them, and the rest can make a name of nothing.
const UNSEEN =
  '\u00ad\u061c\u115f\u1160\u180e\u200b-\u200f\u202a-\u202e\u2060-\u206f\u3164\ufeff\uffa0';
const BREAKS = '\u0000-\u001f\u007f-\u009f\u2028\u2029';

// Some services write "_" for a space.
const UNTIDY = new RegExp(`[\\s_${UNSEEN}${BREAKS}]{2,}|[_${UNSEEN}${BREAKS}]`, 'g');
const ALL_UNSEEN = new RegExp(`^[${UNSEEN}]+$`);

const tidied = (run) => (ALL_UNSEEN.test(run) ? '' : ' ');

/** Outside text as one line, with single spaces and no invisible character. */
export const plainText = (text) => text.replace(UNTIDY, tidied).trim();

/** At most `length` characters, cut between two whole ones. */
export const shortened = (text, length) =>
  text.length > length ? `${text.slice(0, length - 1).replace(/[\ud800-\udbff]$/, '')}…` : text;
