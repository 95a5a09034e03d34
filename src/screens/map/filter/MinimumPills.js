import ChoicePills from '../../../components/common/ChoicePills';
import { MINIMUM_CHOICES, RETURNING } from '../../../domain/filters';
import { t } from '../../../i18n';
import { setMinimum } from '../../../state/acts/filtering';
import { useAct, useSelect } from '../../../state/hooks';
import { selectFilters } from '../../../state/selectors/query';
import { minimumWords } from './filterText';

const OFFERED = { ...MINIMUM_CHOICES, bike: [...MINIMUM_CHOICES.bike, RETURNING] };

const MinimumPills = ({ kind }) => {
  const act = useAct();
  const chosen = useSelect((state) => selectFilters(state).minimums[kind]);
  const choices = OFFERED[kind].map((value) => ({
    value,
    testID: `filter-${kind}-${value}`,
    ...minimumWords(kind, value),
  }));
  return (
    <ChoicePills
      label={t(`kind_${kind}`)}
      choices={choices}
      chosen={chosen}
      onChoose={(minimum) => act(setMinimum, kind, minimum)}
    />
  );
};

export default MinimumPills;
