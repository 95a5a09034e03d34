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

// Its `glyph` shows 'ifRoom', but 'always' where the label does not tell the kind, and 'never'
// beside an operator and a minimum together.
const chipFace = (kind, minimum, operators) => {
  if (minimum === null) return { label: operators ?? t(`kind_${kind}`), glyph: 'ifRoom' };
  const { label } = minimumWords(kind, minimum);
  if (minimum === RETURNING) return { label, glyph: 'ifRoom' };
  if (operators) return { label: `${operators} ${label}`, glyph: 'never' };
  return kind === 'bike'
    ? { label: t('chip_bikes', { minimum: label }), glyph: 'ifRoom' }
    : { label, glyph: 'always' };
};

/** What a chip shows and says, given `setFiltersOf`. */
export const chipWords = (kind, { minimum, onlyOperators }) => {
  const names = onlyOperators?.map(localName);
  const operators = names && operatorWords(names);
  return {
    ...chipFace(kind, minimum, operators),
    spokenFilters: spoken(
      names?.join(', ') || operators,
      minimum !== null && minimumWords(kind, minimum).spokenLabel,
    ),
  };
};
