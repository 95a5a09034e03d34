import { metresBetween } from '../distance';
import { latinFormOf, writtenFormOf } from './nameIndex';
import { wordsOf } from './spelling';
import { graderFor } from './typedPatterns';

// No name is longer than this.
const LONGEST_TEXT = 300;

// Grades on either side of those that a name can earn.
const SIGN_NUMBER = 0;
const START_OF_SIGN_NUMBER = 10;

const nameGrader = (words) => {
  const grade = graderFor(words);
  const formOf = words.some((word) => /[a-z]/.test(word)) ? latinFormOf : writtenFormOf;
  return ({ name, nameEn }) =>
    nameEn ? Math.min(grade(formOf(name)), grade(formOf(nameEn))) : grade(formOf(name));
};

/** A sign reads "102. 망원역 1번출구 앞", and people say "102번". */
const signGrader = ([number, ...after]) => {
  const nameWords = after[0] === '번' ? after.slice(1) : after;
  const gradeName = nameWords.length > 0 ? nameGrader(nameWords) : () => SIGN_NUMBER;
  return (entry) => {
    if (Number(entry.signNumber) === Number(number) && gradeName(entry) < Infinity) {
      return SIGN_NUMBER;
    }
    const isBegun = after.length === 0 && entry.signNumber?.startsWith(number);
    return isBegun ? START_OF_SIGN_NUMBER : Infinity;
  };
};

const entryGrader = (words) => {
  const gradeName = nameGrader(words);
  if (!/\d/.test(words[0])) return gradeName;
  const gradeSign = signGrader(words);
  return (entry) => Math.min(gradeSign(entry), gradeName(entry));
};

const isAhead = (a, b) => a.grade < b.grade || (a.grade === b.grade && a.metres < b.metres);

/** Keeps `best` in order and within `limit`, which unlike a sort of all matches takes linear time. */
const admit = (best, match, limit) => {
  let place = best.length;
  while (place > 0 && isAhead(match, best[place - 1])) place -= 1;
  if (place >= limit) return;
  best.splice(place, 0, match);
  if (best.length > limit) best.pop();
};

/**
 * Up to `limit` matches for typed text, each `{ entry, index }`. An exact sign number comes first,
 * then names that start with the text, then the rest; within each, the nearer to `from`.
 */
export const findByName = (indexes, text, from, limit) => {
  const words = wordsOf(text);
  if (words.length === 0 || words.join('').length > LONGEST_TEXT) return [];
  const gradeOf = entryGrader(words);
  const best = [];
  for (const index of indexes) {
    for (const entry of index.entries) {
      const grade = entry.name ? gradeOf(entry) : Infinity;
      if (grade === Infinity || grade > best[limit - 1]?.grade) continue;
      admit(best, { entry, index, grade, metres: metresBetween(from, entry) }, limit);
    }
  }
  return best.map(({ entry, index }) => ({ entry, index }));
};
