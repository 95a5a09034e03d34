import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import NoticeBanner from '../../components/common/NoticeBanner';
import { radiusText } from '../../components/common/pointText';
import RoundButton from '../../components/common/RoundButton';
import { LIST_ROW_LIMIT } from '../../domain/ranking';
import { t } from '../../i18n';
import { useResult } from '../../state/hooks';
import { EDGE, SPACE, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import FiltersButton from '../map/filter/FiltersButton';
import DataAge from '../shared/DataAge';
import { troubleText } from '../shared/resultText';
import SampleLabel from '../shared/SampleLabel';
import SlowSignalNotice from '../shared/SlowSignalNotice';
import DistanceOrigin from './DistanceOrigin';

// With no rows, the empty state says this.
const missingText = (result) =>
  result.points.length > 0 && result.status !== 'loading' && troubleText(result);

const ResultHeading = ({ onBack, onRefresh }) => {
  const palette = usePalette();
  const count = useResult(({ points }) => points.length);
  const radiusM = useResult(({ query }) => query.radiusM);
  const missing = useResult(missingText);
  const aged = useResult(({ ageMinutes }) => ageMinutes !== null);
  const lines = [
    count > 0 && t('found', { count, radius: radiusText(radiusM) }),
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
        {aged ? null : <RoundButton flat icon="refresh" label={t('refresh')} onPress={onRefresh} />}
        <FiltersButton flat />
      </View>
      {aged ? (
        <View style={styles.age}>
          <DataAge flat />
        </View>
      ) : null}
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
  age: { flexDirection: 'row' },
  titles: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.snug },
});

export default ResultHeading;
