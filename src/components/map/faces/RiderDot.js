import { StyleSheet, View } from 'react-native';
import { DOT_SIZE } from '../../../domain/map/markerSpacing';
import { CORNER } from '../../../theme/metrics';
import { PALETTES } from '../../../theme/palette';

export const RIDER_DOT_SIZE = DOT_SIZE;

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
