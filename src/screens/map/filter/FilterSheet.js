import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import PillButton from '../../../components/common/PillButton';
import SlideUpSheet from '../../../components/common/SlideUpSheet';
import TextButton from '../../../components/common/TextButton';
import { t } from '../../../i18n';
import { resetFilters } from '../../../state/acts/filtering';
import { useAct, useResult, useSelect, useSelectParts } from '../../../state/hooks';
import { selectAnyFilterSet } from '../../../state/selectors/filters';
import { selectResult } from '../../../state/selectors/result';
import { EDGE, SPACE } from '../../../theme/metrics';
import SheetTitle from '../sheets/SheetTitle';
import FilterSection from './FilterSection';

const selectCoveredKinds = (state) => {
  const { kinds } = selectResult(state);
  return Object.keys(kinds).filter((kind) => kinds[kind].state !== 'uncovered');
};

const usableInAll = ({ kinds }) =>
  Object.values(kinds).reduce((sum, { usableCount }) => sum + (usableCount ?? 0), 0);

/** Each choice applies at once, so the main button only closes it. */
const FilterSheet = ({ frame }) => {
  const act = useAct();
  const kinds = useSelectParts(selectCoveredKinds);
  const isSet = useSelect(selectAnyFilterSet);
  const count = useResult(usableInAll);
  const searching = useResult((result) => result.searching);

  const reset = (
    <TextButton
      testID="filter-reset"
      label={t('reset')}
      disabled={!isSet}
      onPress={() => act(resetFilters)}
    />
  );
  const done = (
    <PillButton
      testID="filter-done"
      label={t('show_count', { count })}
      busy={searching}
      onPress={frame.onClose}
    />
  );
  return (
    <SlideUpSheet
      testID="filter-sheet"
      label={t('filters')}
      header={<SheetTitle>{t('filters')}</SheetTitle>}
      headerAction={reset}
      footer={done}
      {...frame}
    >
      <View style={styles.sections}>
        {kinds.map((kind) => (
          <FilterSection key={kind} kind={kind} />
        ))}
        {kinds.length === 0 ? <AppText tone="secondary">{t('nothing_to_filter')}</AppText> : null}
      </View>
    </SlideUpSheet>
  );
};

const styles = StyleSheet.create({ sections: { paddingHorizontal: EDGE, gap: SPACE.roomy } });

export default FilterSheet;
