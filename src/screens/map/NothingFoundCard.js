import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import PillButton from '../../components/common/PillButton';
import { t } from '../../i18n';
import { useActions, useModel } from '../../state/AppModelProvider';
import { FLOATING } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { widenAction } from '../resultText';

const NothingFoundCard = () => {
  const palette = usePalette();
  const result = useModel((state) => state.result);
  const { setRadius } = useActions();
  if (result.status !== 'ok' || result.points.length > 0) return null;
  const widen = widenAction(result, setRadius);
  return (
    <View style={[styles.card, { backgroundColor: palette.card }]}>
      <AppText bold style={styles.text}>
        {t('no_rides')}
      </AppText>
      {widen ? <PillButton label={widen.label} onPress={widen.run} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { ...FLOATING, borderRadius: 20, padding: 16, gap: 12 },
  text: { textAlign: 'center' },
});

export default NothingFoundCard;
