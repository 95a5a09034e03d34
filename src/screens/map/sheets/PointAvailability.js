import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import BatteryGauge from '../../../components/common/BatteryGauge';
import { detailText, figureText } from '../../../components/common/pointText';
import { CORNER, SPACE, TYPE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/palette';

const PointAvailability = ({ point, grey }) => {
  const palette = usePalette();
  const detail = detailText(point);
  if (point.kind === 'car') return detail ? <AppText size={TYPE.lead}>{detail}</AppText> : null;
  const signal = grey ? palette.staleFill : point.usable ? palette.good : palette.bad;
  return (
    <View style={[styles.panel, { backgroundColor: palette.raised }]}>
      <View style={[styles.dot, { backgroundColor: signal }]} />
      <AppText size={TYPE.lead} tone="secondary" style={styles.text}>
        <AppText size={TYPE.figure} bold tone={grey ? 'secondary' : 'text'}>
          {figureText(point)}
        </AppText>
        {detail ? ` · ${detail}` : ''}
      </AppText>
      {point.batteryPct === null ? null : (
        <BatteryGauge point={point} grey={grey} style={styles.gauge} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.snug,
    paddingVertical: SPACE.snug,
    paddingHorizontal: SPACE.cosy,
    borderRadius: CORNER.card,
  },
  dot: { width: 10, height: 10, borderRadius: CORNER.pill },
  text: { flexShrink: 1 },
  gauge: { flex: 1, minWidth: 48, marginLeft: SPACE.tight },
});

export default PointAvailability;
