import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

const GoldHeader = ({ style, children }) => {
  const { top } = useSafeAreaInsets();
  const { headerGradient } = usePalette();
  return (
    <LinearGradient
      colors={headerGradient}
      style={[styles.header, { paddingTop: top + SPACE.cosy }, style]}
    >
      {children}
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.snug, padding: SPACE.cosy },
});

export default GoldHeader;
