import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import { availabilityText, isGrey } from '../../components/common/pointText';
import { t } from '../../i18n';
import { usePalette } from '../../theme/palette';

const PointAvailability = ({ point }) => {
  const palette = usePalette();
  if (point.kind === 'car') {
    return (
      <View>
        {point.address ? <AppText size={16}>{point.address}</AppText> : null}
        <AppText tone="secondary">{t('garage_note')}</AppText>
      </View>
    );
  }
  const signal = isGrey(point) ? palette.staleFill : point.usable ? palette.good : palette.bad;
  return (
    <View style={[styles.panel, { backgroundColor: palette.raised }]}>
      <View style={[styles.dot, { backgroundColor: signal }]} />
      <AppText size={16} bold style={styles.text}>
        {availabilityText(point)}
      </AppText>
      {point.batteryPct === null ? null : (
        <View testID="battery-bar" style={[styles.track, { backgroundColor: palette.hairline }]}>
          <View
            style={[styles.charge, { width: `${point.batteryPct}%`, backgroundColor: signal }]}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 12, borderRadius: 16 },
  dot: { width: 10, height: 10, borderRadius: 5 },
  text: { flexShrink: 1 },
  track: { flex: 1, minWidth: 48, height: 8, borderRadius: 4, marginLeft: 4, overflow: 'hidden' },
  charge: { height: 8, borderRadius: 4 },
});

export default PointAvailability;
