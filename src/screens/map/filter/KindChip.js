import { StyleSheet } from 'react-native';
import { spoken } from '../../../components/common/pointText';
import Tappable from '../../../components/common/Tappable';
import { setFiltersOf } from '../../../domain/filters';
import { isGreyIn } from '../../../domain/searchResult';
import { t } from '../../../i18n';
import { toggleKind } from '../../../state/acts/filtering';
import { useAct, useSelectParts } from '../../../state/hooks';
import { selectLeftOut } from '../../../state/selectors/gaps';
import { selectFilters, selectOperatorsInReach } from '../../../state/selectors/query';
import { selectResult } from '../../../state/selectors/result';
import { TOUCH } from '../../../theme/metrics';
import ChipBadge from './ChipBadge';
import { chipWords } from './filterText';
import KindPill from './KindPill';

const selectWords = (state, kind) => {
  const operators = selectOperatorsInReach(state).filter((provider) => provider.kind === kind);
  return chipWords(kind, setFiltersOf(kind, operators, selectFilters(state)));
};

/** `state` is undefined while the kind is off. */
const selectCount = (state, kind) => {
  const { kinds, greyFeeds, feeds } = selectResult(state);
  const { usableCount = null, nearest } = kinds[kind] ?? {};
  // Where the public data leaves an operator out, "0" would be untrue.
  const isUnknown = kind === 'car' && usableCount === 0 && selectLeftOut(state).length > 0;
  const grey = nearest
    ? isGreyIn(greyFeeds, nearest)
    : feeds.some((feed) => feed.kind === kind && greyFeeds.includes(feed.key));
  return { state: kinds[kind]?.state, count: isUnknown ? null : usableCount, grey };
};

const spokenState = (kind, { state, count, grey }) =>
  spoken(
    count !== null && t(`usable_${kind}`, { count }),
    count !== null && grey && t('old_data'),
    state === 'loading' && t('searching'),
    state === 'failed' && t(`failed_${kind}`),
    state === 'uncovered' && t('uncovered'),
    state === 'noData' && t('no_data'),
  );

const KindChip = ({ kind }) => {
  const act = useAct();
  const { label, spokenFilters, glyph } = useSelectParts((state) => selectWords(state, kind));
  const counted = useSelectParts((state) => selectCount(state, kind));
  const on = counted.state !== undefined;
  return (
    <Tappable
      testID={`chip-${kind}`}
      role="checkbox"
      aria-checked={on}
      aria-busy={counted.state === 'loading'}
      aria-label={spoken(t(`kind_${kind}`), on && spokenFilters, spokenState(kind, counted))}
      haptic={false}
      onPress={() => act(toggleKind, kind)}
      style={styles.target}
    >
      <KindPill
        kind={kind}
        on={on}
        label={on ? label : t(`kind_${kind}`)}
        glyph={on ? glyph : 'ifRoom'}
      />
      <ChipBadge {...counted} />
    </Tappable>
  );
};

const styles = StyleSheet.create({ target: { minHeight: TOUCH, justifyContent: 'center' } });

export default KindChip;
