import { disassemble, romanize, standardizePronunciation } from 'es-hangul';

// A run of digits, of Latin letters, or of Hangul (syllables and loose letters) and Hanja.
const WORDS = /\d+|[a-z]+|[가-힣\u1100-\u1112\u1161-\u1175\u4e00-\u9fff]+/g;

// A keyboard merges two initials where it can: ㅂ, ㅅ comes out as ㅄ.
const MERGED_INITIALS = /[ㄳㄵㄶㄺ-ㅀㅄ]/g;

// In decomposed Hangul: a syllable's last consonant, and the consonant and vowel that follow it.
const JOINTS = /[\u11a8-\u11c2][\u1100-\u1112][\u1161-\u1175]/g;
const SAMPLE_SYLLABLE = '가'.normalize('NFD');

// What English signs say in place of the sound.
const SIGN_WORDS = [
  { korean: /역( |$)/, english: ' station' },
  { korean: /출구/, english: ' exit' },
];

/** The words of a name or of typed text, whatever their case, width, composition or punctuation. */
export const wordsOf = (text) =>
  text
    .replace(MERGED_INITIALS, (pair) => disassemble(pair))
    .normalize('NFKC')
    .toLowerCase()
    .match(WORDS) ?? [];

/** A name as it is matched: each word follows a space. */
export const writtenForm = (name) => ` ${wordsOf(name).join(' ')}`;

// Whole names take es-hangul 630 ms for Seoul without a JIT. They share a few hundred parts.
const remembered = (work) => {
  const results = new Map();
  return (part) => {
    if (!results.has(part)) results.set(part, work(part));
    return results.get(part);
  };
};

const syllableInLatin = remembered((syllable) => ` ${romanize(syllable)}`);

const jointAsSpoken = remembered((joint) =>
  standardizePronunciation((SAMPLE_SYLLABLE + joint).normalize('NFC'), { hardConversion: false })
    .normalize('NFD')
    .slice(SAMPLE_SYLLABLE.length),
);

const inLatin = (hangul) => hangul.replace(/ ?([가-힣])/g, (_, one) => syllableInLatin(one));

/**
 * A written form, and on further lines the same in Latin letters, each syllable after a space:
 * letter by letter (`jong ro`), and with the sound changes of the official spelling (`jong no`).
 */
export const withRomanisations = (written) => {
  const spoken = written.normalize('NFD').replace(JOINTS, jointAsSpoken).normalize('NFC');
  const spellings = new Set([inLatin(written), inLatin(spoken).replace(/l r/g, 'l l')]);
  const signWords = SIGN_WORDS.map(({ korean, english }) => (korean.test(written) ? english : ''));
  return [written, ...spellings].join('\n') + signWords.join('');
};
