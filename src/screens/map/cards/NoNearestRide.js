import { ActivityIndicator, StyleSheet } from 'react-native';
import { dotted, spoken } from '../../../components/common/pointText';
import SmallPill from '../../../components/common/SmallPill';
import { t } from '../../../i18n';
import { retry } from '../../../state/acts/refreshing';
import { useAct, useResult, useSelectParts } from '../../../state/hooks';
import { selectResult } from '../../../state/selectors/result';
import { isOperatorOn } from '../../../domain/filters';
import { SPACE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/palette';
import OperatorLink from '../../shared/OperatorLink';
import { troubleOf } from '../../shared/resultText';
import CardFrame from './CardFrame';
import CardText from './CardText';
import MessageCard from './MessageCard';

/** The operators whose data failed. Their own apps still work. */
const failedOperators = ({ feeds, query }, kind) =>
  feeds
    .filter((feed) => feed.kind === kind && feed.fault)
    .flatMap(({ providers }) => providers)
    .filter((provider, index, all) => all.indexOf(provider) === index)
    .filter(({ id }) => isOperatorOn(query.filters, id));

/** A kind's card while it loads, or has nothing to offer. */
const NoNearestRide = ({ kind, width, height }) => {
  const act = useAct();
  const palette = usePalette();
  const trouble = useResult((result) => troubleOf(result, kind));
  const operators = useSelectParts((state) => failedOperators(selectResult(state), kind));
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
