import { withRomanisations, writtenForm } from './spelling';

// About 3 ms without a JIT.
const NAMES_IN_SLICE = 80;

// Kept by name, because each refresh brings new points with the same names.
const writtenForms = new Map();
const latinForms = new Map();

/** What text without Latin letters is matched against. */
export const writtenFormOf = (name) => {
  if (!writtenForms.has(name)) writtenForms.set(name, writtenForm(name));
  return writtenForms.get(name);
};

/** What text with Latin letters is matched against. It never waits for a romanisation. */
export const latinFormOf = (name) => latinForms.get(name) ?? writtenFormOf(name);

/**
 * The names of one feed's points, or of the cities. An entry is `{ lat, lng, name }`, and may have
 * `id`, `nameEn` and `signNumber`. `prepareSome` romanises a slice, and says whether more remain.
 */
export const createNameIndex = (entries) => {
  let next = 0;

  const prepareSome = () => {
    for (let prepared = 0; next < entries.length && prepared < NAMES_IN_SLICE; next += 1) {
      const { name } = entries[next];
      if (!name || latinForms.has(name)) continue;
      latinForms.set(name, withRomanisations(writtenFormOf(name)));
      prepared += 1;
    }
    return next < entries.length;
  };

  return { entries, prepareSome };
};
