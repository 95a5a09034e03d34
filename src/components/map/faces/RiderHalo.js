import { StyleSheet, View } from 'react-native';
import { CORNER } from '../../../theme/metrics';
import { PALETTES } from '../../../theme/palette';

export const RIDER_HALO_SIZE = 72;

/** Draws the eye to the rider's dot. It lies under the markers, which it would otherwise tint. */
const RiderHalo = () => <View collapsable={false} style={styles.halo} />;

const styles = StyleSheet.create({
  halo: {
    width: RIDER_HALO_SIZE,
    height: RIDER_HALO_SIZE,
    borderRadius: CORNER.pill,
    borderWidth: 1,
    borderColor: PALETTES.light.riderHaloEdge,
    backgroundColor: PALETTES.light.riderHalo,
  },
});

export default RiderHalo;
