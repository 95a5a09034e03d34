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

/**
 * What a chip says, given `setFiltersOf`. Its `glyph` shows 'ifRoom', but 'always' beside a bare
 * minimum, which does not tell the kind, and 'never' beside an operator and a minimum together.
 */
export const chipWords = (kind, { minimum, onlyOperators }) => {
  const words = minimum === null ? null : minimumWords(kind, minimum);
  const names = onlyOperators?.map(localName) ?? [];
  const operators = names.length === 1 ? names[0] : t('some_operators', { count: names.length });
  const shown =
    minimum === RETURNING || !onlyOperators ? [words?.label] : [operators, words?.label];
  const parts = shown.filter(Boolean);
  return {
    label: parts.join(' ') || t(`kind_${kind}`),
    spokenFilters: spoken(onlyOperators && (names.join(', ') || operators), words?.spokenLabel),
    glyph: parts.length > 1 ? 'never' : words && minimum !== RETURNING ? 'always' : 'ifRoom',
  };
};
