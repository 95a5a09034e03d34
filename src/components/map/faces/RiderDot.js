import { StyleSheet, View } from 'react-native';
import { CORNER } from '../../../theme/metrics';
import { PALETTES } from '../../../theme/palette';

/** With its halo, which is wider than a marker so that the rider can be found under one. */
export const RIDER_DOT_SIZE = 72;

const RiderDot = () => (
  <View collapsable={false} style={styles.halo}>
    <View style={styles.dot} />
  </View>
);

const { markerEdge, rider, riderHalo, riderHaloEdge } = PALETTES.light;

const styles = StyleSheet.create({
  halo: {
    width: RIDER_DOT_SIZE,
    height: RIDER_DOT_SIZE,
    borderRadius: CORNER.pill,
    borderWidth: 1,
    borderColor: riderHaloEdge,
    backgroundColor: riderHalo,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: 18,
    height: 18,
    borderRadius: CORNER.pill,
    borderWidth: 3,
    borderColor: markerEdge,
    backgroundColor: rider,
  },
});

export default RiderDot;
