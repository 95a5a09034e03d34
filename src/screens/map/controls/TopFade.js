import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { usePalette } from '../../../theme/palette';

/** Fades the map under the status bar and the chips, so that markers do not clutter them. */
const TopFade = ({ height }) => {
  const { mapGround } = usePalette();
  const colors = ['F2', 'D9', '00'].map((alpha) => `${mapGround}${alpha}`);
  return <LinearGradient colors={colors} style={[styles.fade, { height }]} />;
};

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});

export default TopFade;
