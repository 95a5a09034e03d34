import { StyleSheet, View } from 'react-native';
import { CORNER } from '../../../theme/metrics';
import { PALETTES } from '../../../theme/palette';

export const RIDER_DOT_SIZE = 18;

const RiderDot = () => <View collapsable={false} style={styles.dot} />;

const styles = StyleSheet.create({
  dot: {
    width: RIDER_DOT_SIZE,
    height: RIDER_DOT_SIZE,
    borderRadius: CORNER.pill,
    borderWidth: 3,
    borderColor: PALETTES.light.markerEdge,
    backgroundColor: PALETTES.light.rider,
  },
});

export default RiderDot;
