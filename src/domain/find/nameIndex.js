import { withRomanisations, writtenForm } from './spelling';

// Each about 2 ms without a JIT.
const WRITTEN_IN_SLICE = 400;
const ROMANISED_IN_SLICE = 50;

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

/** Gives a function that fills in the next `size` missing forms, and says whether entries remain. */
const filler = (entries, forms, size, formOf) => {
  let next = 0;
  return () => {
    for (let filled = 0; next < entries.length && filled < size; next += 1) {
      const { name } = entries[next];
      if (!name || forms.has(name)) continue;
      forms.set(name, formOf(name));
      filled += 1;
    }
    return next < entries.length;
  };
};

const romanised = (name) => withRomanisations(writtenFormOf(name));

/**
 * The names of one feed's points, or of the cities. An entry is `{ lat, lng, name }`, and may have
 * `id`, `nameEn` and `signNumber`. `prepareSome` does a slice of work, and says whether more remains.
 * Written forms come first, since a keystroke has to make any that are missing.
 */
export const createNameIndex = (entries) => {
  const writeSome = filler(entries, writtenForms, WRITTEN_IN_SLICE, writtenForm);
  const romaniseSome = filler(entries, latinForms, ROMANISED_IN_SLICE, romanised);
  return { entries, prepareSome: () => writeSome() || romaniseSome() };
};
