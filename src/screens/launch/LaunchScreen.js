import { StatusBar } from 'expo-status-bar';
import { Image, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { usePalette } from '../../theme/palette';

const LaunchScreen = () => {
  const palette = usePalette();
  return (
    <View testID="launch" style={[styles.page, { backgroundColor: palette.launchGround }]}>
      <StatusBar style="light" />
      <Image source={require('../../../assets/logo.png')} alt={t('app_name')} style={styles.logo} />
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  logo: { width: 200, height: 200 },
});

export default LaunchScreen;
