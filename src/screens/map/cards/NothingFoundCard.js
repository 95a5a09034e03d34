import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import PillButton from '../../../components/common/PillButton';
import { useFrom } from '../../../state/AppStateProvider';
import { CORNER, FLOATING, SPACE, TOUCH } from '../../../theme/metrics';
import { usePalette } from '../../../theme/palette';
import { resultSummary } from '../../shared/resultText';
import { useWayOn } from '../../shared/useWayOn';

const emptyText = (result) =>
  result.status === 'ok' && result.points.length === 0 && resultSummary(result);

const NothingFoundCard = () => {
  const palette = usePalette();
  const text = useFrom('result', emptyText);
  const wayOn = useWayOn();
  return text ? (
    <View style={[styles.card, { backgroundColor: palette.card }]}>
      <AppText bold maxFontSizeMultiplier={1.5} style={styles.text}>
        {text}
      </AppText>
      {wayOn ? <PillButton label={wayOn.label} onPress={wayOn.run} style={styles.button} /> : null}
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  card: { ...FLOATING, borderRadius: CORNER.card, padding: SPACE.cosy, gap: SPACE.snug },
  text: { textAlign: 'center' },
  button: { minHeight: TOUCH },
});

export default memo(NothingFoundCard);
