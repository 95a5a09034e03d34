import { useDrawerStatus } from '@react-navigation/drawer';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import AppText from '../components/common/AppText';
import Glyph from '../components/common/Glyph';
import GoldHeader from '../components/common/GoldHeader';
import Tappable from '../components/common/Tappable';
import { appVersion } from '../device/settings';
import { t } from '../i18n';
import { CORNER, EDGE, SPACE, TYPE } from '../theme/metrics';
import { usePalette } from '../theme/palette';

const ITEMS = [
  { testID: 'menu-map', route: 'Map', icon: 'map-outline', label: 'map' },
  { testID: 'choose-city', route: 'Find', icon: 'business-outline', label: 'choose_city' },
  { testID: 'menu-settings', route: 'Settings', icon: 'settings-outline', label: 'settings' },
];

const SideMenu = ({ navigation }) => {
  const palette = usePalette();
  // A browser would otherwise reach the closed drawer by keyboard and screen reader.
  const closed = useDrawerStatus() === 'closed';
  const [everOpened, setEverOpened] = useState(false);
  if (!closed && !everOpened) setEverOpened(true);
  if (!everOpened) return null;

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
          <AppText size={TYPE.heading} bold tone="onAccent">
            {t('app_name')}
          </AppText>
          <AppText size={TYPE.small} tone="onAccent">
            {t('tagline')}
          </AppText>
        </View>
      </GoldHeader>
      {ITEMS.map(({ testID, route, icon, label }) => (
        <Tappable
          key={label}
          // The map has a control with the same id.
          testID={closed && route === 'Find' ? undefined : testID}
          tabIndex={closed ? -1 : 0}
          onPress={() => go(route)}
          style={styles.item}
        >
          <Glyph name={icon} size={24} color={palette.text} />
          <AppText size={TYPE.lead} bold>
            {t(label)}
          </AppText>
        </Tappable>
      ))}
      <AppText size={TYPE.small} tone="secondary" style={styles.item}>
        {t('version', { version: appVersion() })}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: EDGE,
    paddingBottom: SPACE.wide,
    gap: SPACE.cosy,
    borderBottomRightRadius: CORNER.sheet,
    marginBottom: SPACE.snug,
  },
  logo: { width: 56, height: 56, borderRadius: CORNER.pill, marginTop: SPACE.cosy },
  names: { flex: 1, marginTop: SPACE.cosy },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACE.roomy, padding: EDGE },
});

export default SideMenu;
