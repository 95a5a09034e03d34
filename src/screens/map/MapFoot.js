import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import MapCredits from '../../components/map/MapCredits';
import { useModel } from '../../state/AppModelProvider';
import { CONTENT_WIDTH, EDGE, SEE_THROUGH } from '../../theme/metrics';
import Toast from '../Toast';
import MapControls from './MapControls';
import NothingFoundCard from './NothingFoundCard';
import OpenSheet from './OpenSheet';

// Keeps the controls clear of the credits, and of a native map's own logo.
const CREDITS_HEIGHT = 20;

/** The controls at the bottom of the map, and the sheet that covers them. */
const MapFoot = ({ topCover }) => {
  const { bottom } = useSafeAreaInsets();
  const sheet = useModel((state) => state.sheet);
  const credits = useModel(({ mapbox }) => mapbox.token) ? <MapCredits /> : null;
  return (
    <>
      <View
        aria-hidden={Boolean(sheet)}
        style={[styles.foot, styles.stack, { paddingBottom: bottom + 4 }]}
      >
        {sheet ? null : <Toast />}
        {sheet ? null : <NothingFoundCard />}
        <MapControls />
        <View style={styles.credits}>{sheet ? null : credits}</View>
      </View>
      {sheet ? (
        <View style={styles.foot}>
          <View style={[styles.stack, styles.aboveSheet]}>
            <Toast />
            {credits}
          </View>
          <OpenSheet sheet={sheet} topCover={topCover} />
        </View>
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  foot: {
    ...SEE_THROUGH,
    position: 'absolute',
    bottom: 0,
    width: '100%',
    maxWidth: CONTENT_WIDTH,
    alignSelf: 'center',
  },
  stack: { ...SEE_THROUGH, paddingHorizontal: EDGE, gap: 12 },
  aboveSheet: { paddingBottom: 8 },
  credits: { ...SEE_THROUGH, height: CREDITS_HEIGHT, marginTop: -8 },
});

export default MapFoot;
