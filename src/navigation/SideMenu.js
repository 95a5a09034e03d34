import { useDrawerStatus } from '@react-navigation/drawer';
import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText';
import Glyph from '../components/common/Glyph';
import GoldHeader from '../components/common/GoldHeader';
import Tappable from '../components/common/Tappable';
import { appVersion } from '../device/settings';
import { t } from '../i18n';
import { EDGE } from '../theme/metrics';
import { usePalette } from '../theme/palette';

const ITEMS = [
  { route: 'Map', icon: 'map-outline', label: 'map' },
  { route: 'Settings', icon: 'settings-outline', label: 'settings' },
];

const SideMenu = ({ navigation }) => {
  const palette = usePalette();
  // A browser would otherwise reach the closed drawer by keyboard and screen reader.
  const closed = useDrawerStatus() === 'closed';
  const go = (route) => {
    navigation.closeDrawer();
    navigation.navigate(route);
  };
  return (
    <View aria-hidden={closed}>
      <GoldHeader style={styles.header}>
        <Image
          source={require('../../assets/logo.png')}
          style={[styles.logo, { backgroundColor: palette.launchGround }]}
        />
        <View style={styles.names}>
          <AppText size={18} bold tone="onAccent">
            {t('app_name')}
          </AppText>
          <AppText size={12} tone="onAccent">
            {t('tagline')}
          </AppText>
        </View>
      </GoldHeader>
      {ITEMS.map(({ route, icon, label }) => (
        <Tappable
          key={route}
          testID={`menu-${label}`}
          tabIndex={closed ? -1 : 0}
          onPress={() => go(route)}
          style={styles.item}
        >
          <Glyph name={icon} size={24} color={palette.text} />
          <AppText size={16} bold>
            {t(label)}
          </AppText>
        </Tappable>
      ))}
      <AppText size={12} tone="secondary" style={styles.item}>
        {t('version', { version: appVersion() })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: EDGE,
    paddingBottom: 24,
    gap: 12,
    borderBottomRightRadius: 24,
    marginBottom: 8,
  },
  logo: { width: 56, height: 56, borderRadius: 28, marginTop: 12 },
  names: { flex: 1, marginTop: 12 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 16, padding: EDGE },
});

export default memo(SideMenu);
