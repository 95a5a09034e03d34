import { StyleSheet, View } from 'react-native';
import { PALETTES } from '../../theme/palette';

export const RIDER_DOT_SIZE = 14;

const RiderDot = () => <View collapsable={false} style={styles.dot} />;

const styles = StyleSheet.create({
  dot: {
    width: RIDER_DOT_SIZE,
    height: RIDER_DOT_SIZE,
    borderRadius: RIDER_DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: PALETTES.light.markerEdge,
    backgroundColor: PALETTES.light.rider,
  },
});

export default RiderDot;
