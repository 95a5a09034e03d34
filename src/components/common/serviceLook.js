import { localName } from '../../i18n';
import { inkOn } from '../../theme/palette';

const SPARE_COLOURS = ['#4338CA', '#BE185D', '#0F766E', '#9A3412', '#6D28D9'];

const spareColour = (key) =>
  SPARE_COLOURS[Array.from(key).reduce((sum, letter) => sum + letter.codePointAt(0), 0) % 5];

/** One Hangul syllable, or two Latin letters. */
const markOf = (name) => {
  const words = name.match(/[A-Za-z0-9]+/g);
  if (!/^[A-Za-z0-9]/.test(name)) return Array.from(name)[0];
  return (words.length > 1 ? words[0][0] + words[1][0] : words[0].slice(0, 2)).toUpperCase();
};

/** Our own icon for a service: its colour, its kind's glyph and a short mark from its name. */
export const serviceLook = (provider) => {
  const colour = provider.colour ?? spareColour(provider.iconKey ?? provider.id);
  return { kind: provider.kind, colour, ink: inkOn(colour), mark: markOf(localName(provider)) };
};
