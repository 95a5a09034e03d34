import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import MapCredits from '../../../components/map/MapCredits';
import { useSelect } from '../../../state/hooks';
import { EDGE, SEE_THROUGH, SPACE } from '../../../theme/metrics';
import { selectCardsToShow } from '../cards/cardsToShow';
import EmptyMessage from '../cards/EmptyMessage';
import { CREDITS_HEIGHT, useCardSlot } from './footLayout';
import ListButton from './ListButton';
import MinorControls from './MinorControls';
import ReSearchButton from './ReSearchButton';
import { useCover } from './useCover';

/** The controls at the bottom of the map. A sheet takes their place. */
const MapFoot = () => {
  const hasTiles = useSelect(({ settings }) => Boolean(settings.mapbox.token));
  const { bottom } = useSafeAreaInsets();
  const hasCards = useSelect((state) => selectCardsToShow(state).length > 0);
  const slot = useCardSlot();
  const onLayout = useCover('bottom');
  return (
    <View testID="map-foot" style={[styles.foot, { paddingBottom: bottom }]} onLayout={onLayout}>
      <MinorControls />
      <EmptyMessage />
      {hasCards ? <View style={[styles.slot, { height: slot.height }]} /> : null}
      <View style={styles.buttons}>
        <ListButton />
        <ReSearchButton />
      </View>
      <View style={styles.credits}>{hasTiles ? <MapCredits /> : null}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  foot: {
    ...SEE_THROUGH,
    position: 'absolute',
    bottom: 0,
    left: EDGE,
    right: EDGE,
    gap: SPACE.snug,
  },
  slot: { pointerEvents: 'none' },
  buttons: {
    ...SEE_THROUGH,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACE.snug,
  },
  credits: {
    ...SEE_THROUGH,
    height: CREDITS_HEIGHT,
    marginTop: -SPACE.snug,
    justifyContent: 'center',
  },
});

export default MapFoot;
