import { combineCharacter, disassembleCompleteCharacter } from 'es-hangul';

// Regular expressions for typed words, to run on the forms in spelling.js. The words come from
// `wordsOf`, so they hold only letters and digits, and nothing that a pattern would read as syntax.

const ANY_SPACE = ' ?';

// Syllables are coded in dictionary order, so all that a letter can grow into is one range, to these.
const FULLEST_VOWELS = { ㅗ: 'ㅗㅣ', ㅜ: 'ㅜㅣ', ㅡ: 'ㅡㅣ' };
const FULLEST_FINALS = { ㄱ: 'ㄱㅅ', ㄴ: 'ㄴㅎ', ㄹ: 'ㄹㅎ', ㅂ: 'ㅂㅅ' };

// `wordsOf` leaves a lone consonant in the form that joins a vowel after it.
const JOINING_VOWEL = '\u1161';
const isLoneConsonant = (character) => /[\u1100-\u1112]/.test(character);
const consonantOf = (lone) =>
  disassembleCompleteCharacter((lone + JOINING_VOWEL).normalize('NFC')).choseong;

const syllablesFrom = (consonant) =>
  `${combineCharacter(consonant, 'ㅏ')}-${combineCharacter(consonant, 'ㅣ', 'ㅎ')}`;

const withInitial = (consonant) => `[${syllablesFrom(consonant)}]`;

const asTyped = (character) =>
  isLoneConsonant(character) ? `[${character}${syllablesFrom(consonantOf(character))}]` : character;

/**
 * What a syllable may be on its way to. Its vowel may grow and take a consonant (우 to 원), and its
 * last consonants may grow (달 to 닭) or turn out to begin the next syllables (간 to 가나).
 */
const asComposing = (character) => {
  const parts = disassembleCompleteCharacter(character);
  if (!parts) return asTyped(character);
  const { choseong, jungseong, jongseong } = parts;
  const syllable = (vowel, last) => combineCharacter(choseong, vowel, last);
  if (!jongseong) return `[${character}-${syllable(FULLEST_VOWELS[jungseong] ?? jungseong, 'ㅎ')}]`;
  const grown = `[${character}-${syllable(jungseong, FULLEST_FINALS[jongseong] ?? jongseong)}]`;
  const passedOn = Array.from(jongseong, (_, kept) =>
    [
      syllable(jungseong, jongseong.slice(0, kept)),
      ...Array.from(jongseong.slice(kept), withInitial),
    ].join(ANY_SPACE),
  );
  return `(?:${[grown, ...passedOn].join('|')})`;
};

const exactly = (text) => Array.from(text, asTyped).join(ANY_SPACE);

// A keyboard also folds an initial into the syllable before it: 서, ㅇ, ㅇ comes out as 성ㅇ.
const loosely = (text) =>
  Array.from(text, (character, place) => {
    const isOpen = place === text.length - 1 || isLoneConsonant(text[place + 1]);
    return isOpen ? asComposing(character) : asTyped(character);
  }).join(ANY_SPACE);

// Latin letters and digits match only from the start of a word or syllable: `gs` is not in Yongsan.
const anywhere = (text) => (/^[a-z\d]/.test(text) ? ' ' : '') + loosely(text);

const atStart = (pattern) => new RegExp(`^ ${pattern}`, 'm');

/** Gives a name form's grade for these words, the best being 1, or Infinity if it does not match. */
export const graderFor = (words) => {
  const text = words.join('');
  const hasText = new RegExp(anywhere(text));
  const hasWords = words.map((word, place) => {
    const isWholeNumber = place < words.length - 1 && /\d/.test(word);
    return new RegExp(anywhere(word) + (isWholeNumber ? '(?!\\d)' : ''));
  });
  const starts = Array.from(new Set([exactly(text), loosely(text), loosely(words[0])]), atStart);

  return (form) => {
    const matches =
      hasText.test(form) || (words.length > 1 && hasWords.every((hasWord) => hasWord.test(form)));
    if (!matches) return Infinity;
    const best = starts.findIndex((start) => start.test(form));
    return 1 + (best < 0 ? starts.length : best);
  };
};
