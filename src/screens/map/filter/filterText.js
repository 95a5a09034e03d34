import { spoken } from '../../../components/common/pointText';
import { RETURNING } from '../../../domain/filters';
import { DEFAULT_MINIMUMS } from '../../../domain/mobilityPoint';
import { localName, t } from '../../../i18n';

/** A minimum as `{ label, spokenLabel }`. */
export const minimumWords = (kind, minimum) => {
  if (minimum === RETURNING) return { label: t('returning'), spokenLabel: t('returning') };
  const spokenLabel = t(`at_least_${kind}`, { minimum });
  const isAny = kind === 'scooter' && minimum === DEFAULT_MINIMUMS.scooter;
  return { label: isAny ? t('any_battery') : t(`minimum_${kind}`, { minimum }), spokenLabel };
};

const operatorWords = (names) => {
  if (names.length === 1) return names[0];
  return names.length === 0 ? t('no_operators') : t('some_operators', { count: names.length });
};

/**
 * What a chip says, given `setFiltersOf`. Its `glyph` shows 'ifRoom', but 'always' beside a bare
 * minimum, which does not tell the kind, and 'never' beside an operator and a minimum together.
 */
export const chipWords = (kind, { minimum, onlyOperators }) => {
  const words = minimum === null ? null : minimumWords(kind, minimum);
  const names = onlyOperators?.map(localName) ?? [];
  const operators = operatorWords(names);
  const shown =
    minimum === RETURNING || !onlyOperators ? [words?.label] : [operators, words?.label];
  const parts = shown.filter(Boolean);
  return {
    label: parts.join(' ') || t(`kind_${kind}`),
    spokenFilters: spoken(onlyOperators && (names.join(', ') || operators), words?.spokenLabel),
    glyph: parts.length > 1 ? 'never' : words && minimum !== RETURNING ? 'always' : 'ifRoom',
  };
};
