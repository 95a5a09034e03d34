import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSelect } from '../../../state/hooks';
import { selectSheetOpen } from '../../../state/selectors/sheet';
import { SPACE, TOUCH } from '../../../theme/metrics';
import { usePalette } from '../../../theme/palette';
import { useTopRowsHeight } from './TopRows';

const STOPS = [0, 0.8, 1];

/** Fades the map under the top rows and the chips' notices, so that markers do not clutter them. */
const TopFade = () => {
  const { mapGround } = usePalette();
  const rows = useTopRowsHeight();
  const covered = useSelect((state) => (selectSheetOpen(state) ? rows : state.camera.covers.top));
  const height = Math.min(Math.max(covered, rows), rows + TOUCH) + SPACE.snug;
  const colors = ['F2', 'D9', '00'].map((alpha) => `${mapGround}${alpha}`);
  return <LinearGradient colors={colors} locations={STOPS} style={[styles.fade, { height }]} />;
};

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});

export default TopFade;
