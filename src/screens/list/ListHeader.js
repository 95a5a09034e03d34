import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import NoticeBanner from '../../components/common/NoticeBanner';
import RoundButton from '../../components/common/RoundButton';
import { LIST_ROW_LIMIT } from '../../domain/ranking';
import { t } from '../../i18n';
import { EDGE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { failedKindsText, offlineText, resultSummary } from '../resultText';
import SampleLabel from '../SampleLabel';

const ListHeader = ({ result, onBack, onRefresh }) => {
  const palette = usePalette();
  const count = result.points.length;
  const notices = [
    count > 0 && result.status === 'offline' && offlineText(result),
    count > 0 && failedKindsText(result),
  ].filter(Boolean);
  return (
    <View style={[styles.header, { borderColor: palette.hairline }]}>
      <View style={styles.bar}>
        <RoundButton flat testID="back" icon="arrow-back" label={t('back')} onPress={onBack} />
        <View style={styles.titles}>
          <AppText size={20} bold role="heading">
            {t('list_title')}
          </AppText>
          {count > 0 ? (
            <AppText size={12} tone="secondary">
              {resultSummary(result)}
            </AppText>
          ) : null}
          {count > LIST_ROW_LIMIT ? (
            <AppText size={12} tone="secondary">
              {t('list_capped', { shown: LIST_ROW_LIMIT, count })}
            </AppText>
          ) : null}
        </View>
        <SampleLabel />
        <RoundButton flat icon="refresh" label={t('refresh')} onPress={onRefresh} />
      </View>
      {notices.map((text) => (
        <View key={text} style={styles.notice}>
          <NoticeBanner text={text} />
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, paddingVertical: 8, gap: 8 },
  bar: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: 4 },
  titles: { flex: 1 },
  notice: { paddingHorizontal: EDGE },
});

export default ListHeader;
