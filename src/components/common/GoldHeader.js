import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../theme/palette';

const GoldHeader = ({ style, children }) => {
  const { top } = useSafeAreaInsets();
  const { headerGradient } = usePalette();
  return (
    <LinearGradient
      colors={headerGradient}
      style={[styles.header, { paddingTop: top + 12 }, style]}
    >
      {children}
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 12 },
});

export default GoldHeader;
