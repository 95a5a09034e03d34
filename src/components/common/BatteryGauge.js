import { StyleSheet, View } from 'react-native';
import { CORNER } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

const BatteryGauge = ({ point, grey, style }) => {
  const palette = usePalette();
  const charge = grey ? palette.staleFill : point.usable ? palette.good : palette.bad;
  return (
    <View testID="battery-bar" style={[styles.bar, { backgroundColor: palette.hairline }, style]}>
      <View style={[styles.bar, { backgroundColor: charge }, { width: `${point.batteryPct}%` }]} />
    </View>
  );
};

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: CORNER.pill } });

export default BatteryGauge;
