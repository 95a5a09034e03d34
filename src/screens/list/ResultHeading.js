import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import NoticeBanner from '../../components/common/NoticeBanner';
import RoundButton from '../../components/common/RoundButton';
import { LIST_ROW_LIMIT } from '../../domain/ranking';
import { t } from '../../i18n';
import { useFrom } from '../../state/AppStateProvider';
import { EDGE, SPACE, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import DataAge from '../shared/DataAge';
import { failureText, noDataText, offlineText, resultSummary } from '../shared/resultText';
import SampleLabel from '../shared/SampleLabel';
import SlowSignalNotice from '../shared/SlowSignalNotice';
import DistanceOrigin from './DistanceOrigin';

// With no rows, the empty state says this.
const missingText = (result) =>
  result.points.length > 0 &&
  (result.status === 'offline' ? offlineText(result) : failureText(result) || noDataText(result));

const ResultHeading = ({ onBack, onRefresh }) => {
  const palette = usePalette();
  const count = useFrom('result', ({ points }) => points.length);
  const summary = useFrom('result', resultSummary);
  const missing = useFrom('result', missingText);
  const aged = useFrom('result', ({ ageMinutes }) => ageMinutes !== null);
  const lines = [
    count > 0 && summary,
    count > LIST_ROW_LIMIT && t('list_capped', { shown: LIST_ROW_LIMIT, count }),
  ];
  return (
    <View style={[styles.heading, { borderColor: palette.hairline }]}>
      <View style={styles.bar}>
        <RoundButton flat testID="back" icon="arrow-back" label={t('back')} onPress={onBack} />
        <View style={styles.titles}>
          <View style={styles.title}>
            <AppText size={TYPE.title} bold role="heading">
              {t('list_title')}
            </AppText>
            <SampleLabel />
          </View>
          {lines.filter(Boolean).map((line) => (
            <AppText key={line} size={TYPE.small} tone="secondary">
              {line}
            </AppText>
          ))}
        </View>
        {aged ? (
          <DataAge flat />
        ) : (
          <RoundButton flat icon="refresh" label={t('refresh')} onPress={onRefresh} />
        )}
      </View>
      <DistanceOrigin />
      <SlowSignalNotice />
      {missing ? <NoticeBanner text={missing} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    borderBottomWidth: 1,
    paddingVertical: SPACE.snug,
    paddingHorizontal: EDGE,
    gap: SPACE.tight,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    marginLeft: -SPACE.cosy,
    marginRight: -SPACE.snug,
  },
  titles: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.snug },
});

export default memo(ResultHeading);
