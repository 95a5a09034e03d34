import { ActivityIndicator, StyleSheet } from 'react-native';
import { dotted, spoken } from '../../../components/common/pointText';
import SmallPill from '../../../components/common/SmallPill';
import { t } from '../../../i18n';
import { retry } from '../../../state/acts/refreshing';
import { useAct, useResult, useSelectParts } from '../../../state/hooks';
import { selectFeeds, selectOperatorsOn } from '../../../state/selectors/query';
import { SPACE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/palette';
import OperatorLink from '../../shared/OperatorLink';
import { troubleOf } from '../../shared/resultText';
import CardFrame from './CardFrame';
import CardText from './CardText';
import MessageCard from './MessageCard';

/** The operators whose data failed. Their own apps still work. */
const selectFailedOperators = (state, kind) => {
  const failed = selectFeeds(state).filter((feed) => feed.kind === kind && feed.fault);
  return selectOperatorsOn(state).filter((provider) =>
    failed.some(({ providers }) => providers.includes(provider)),
  );
};

/** A kind's card while it loads, or has nothing to offer. */
const NoNearestRide = ({ kind, width, height }) => {
  const act = useAct();
  const palette = usePalette();
  const trouble = useResult((result) => troubleOf(result, kind));
  const operators = useSelectParts((state) => selectFailedOperators(state, kind));
  const name = t(`kind_${kind}`);

  if (trouble === 'loading') {
    return (
      <CardFrame
        testID={`nearest-${kind}`}
        accessible
        aria-busy
        aria-label={spoken(name, t('searching'))}
        style={[styles.loading, { width, height }]}
      >
        <ActivityIndicator size={20} color={palette.secondary} />
        <CardText tone="secondary">{name}</CardText>
      </CardFrame>
    );
  }
  return (
    <MessageCard
      testID={`nearest-${kind}`}
      text={dotted(name, t(`card_${trouble}`))}
      width={width}
      height={height}
    >
      {trouble === 'quota' || trouble === 'ready' ? null : (
        <SmallPill
          flat
          testID={`retry-${kind}`}
          icon="refresh"
          label={t('retry')}
          busy={trouble === 'queued'}
          onPress={() => act(retry, kind)}
        />
      )}
      {operators.map((provider) => (
        <OperatorLink key={provider.id} provider={provider} gold />
      ))}
    </MessageCard>
  );
};

const styles = StyleSheet.create({
  loading: { alignItems: 'center', justifyContent: 'center', gap: SPACE.snug },
});

export default NoNearestRide;
