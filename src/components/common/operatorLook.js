import { localName } from '../../i18n';
import { TYPE } from '../../theme/metrics';
import { inkOn } from '../../theme/palette';

const SPARE_COLOURS = ['#4338CA', '#BE185D', '#0F766E', '#9A3412', '#6D28D9'];

// The room for a mark, in a marker and in an icon alike.
const MARK_WIDTH = 36;
const SMALLEST_MARK = 7;

const spareColour = (key) =>
  SPARE_COLOURS[Array.from(key).reduce((sum, letter) => sum + letter.codePointAt(0), 0) % 5];

// Bold Pretendard, roughly. No text can be measured before a marker is drawn.
const emsOfLetter = (letter) => {
  if (/[ .fijlrtI1]/.test(letter)) return 0.32;
  if (/[a-ln-vx-z0-9]/.test(letter)) return 0.58;
  return /[A-LN-VX-Z]/.test(letter) ? 0.7 : 0.9;
};

const sizeToFit = (text) => {
  const ems = Array.from(text).reduce((sum, letter) => sum + emsOfLetter(letter), 0);
  return Math.min(Math.floor((2 * MARK_WIDTH) / ems) / 2, TYPE.mark);
};

/** The whole name, else its first word, else its initials: never a piece of a word. */
const markOf = (name) => {
  const words = name.split(/\s+/);
  const initials = words.slice(0, 3).map((word) => Array.from(word)[0].toUpperCase());
  return [name, words[0]].find((text) => sizeToFit(text) >= SMALLEST_MARK) ?? initials.join('');
};

const marks = new Map();

/** Our own icon for an operator: its colour, its kind's glyph and its name as a mark. */
export const operatorLook = (provider) => {
  const colour = provider.colour ?? spareColour(provider.iconKey ?? provider.id);
  const name = localName(provider);
  if (!marks.has(name)) {
    const mark = markOf(name);
    marks.set(name, { mark, markSize: sizeToFit(mark) });
  }
  return { kind: provider.kind, colour, ink: inkOn(colour), ...marks.get(name) };
};
