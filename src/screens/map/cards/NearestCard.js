import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFrom } from '../../../state/AppStateProvider';
import { CORNER, FLOATING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/palette';
import NearestRide from './NearestRide';
import NoNearestRide from './NoNearestRide';

const NearestCard = ({ kind, width, height }) => {
  const palette = usePalette();
  const point = useFrom('guide', ({ cards }) => cards[kind]);
  return (
    <View style={[styles.card, { backgroundColor: palette.card }, { width, height }]}>
      {point ? <NearestRide point={point} /> : <NoNearestRide kind={kind} />}
    </View>
  );
};

const styles = StyleSheet.create({ card: { ...FLOATING, borderRadius: CORNER.card } });

export default memo(NearestCard);
