import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import MapCredits from '../../../components/map/MapCredits';
import { useApp, useFrom } from '../../../state/AppStateProvider';
import { EDGE, SEE_THROUGH, SPACE } from '../../../theme/metrics';
import { CREDITS_HEIGHT, useCardSlot } from './footLayout';
import ListButton from './ListButton';
import MinorControls from './MinorControls';
import NothingFoundCard from '../cards/NothingFoundCard';
import ReSearchButton from './ReSearchButton';
import { useCover } from './useCover';

/** The controls at the bottom of the map. A sheet takes their place. */
const MapFoot = () => {
  const { settings } = useApp();
  const { bottom } = useSafeAreaInsets();
  const covered = useFrom('map', ({ sheet }) => sheet !== null);
  const cards = useCardSlot();
  const onLayout = useCover('bottom');
  return (
    <View
      testID="map-foot"
      style={[styles.foot, { paddingBottom: bottom }, covered ? styles.covered : null]}
      onLayout={onLayout}
    >
      <MinorControls covered={covered} />
      <NothingFoundCard />
      {cards.kinds.length > 0 ? <View style={[styles.slot, { height: cards.height }]} /> : null}
      <View style={styles.buttons}>
        <ListButton />
        <ReSearchButton />
      </View>
      <View style={styles.credits}>
        {settings.mapbox.token && !covered ? <MapCredits /> : null}
      </View>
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
  covered: { display: 'none' },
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

export default memo(MapFoot);
