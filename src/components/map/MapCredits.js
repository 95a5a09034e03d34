import { Image, Linking, Pressable, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { CORNER, SPACE, TYPE } from '../../theme/metrics';
import { inkOn, usePalette } from '../../theme/palette';
import AppText from '../common/AppText';
import { MAPBOX_LOGO } from './mapboxLogo';

const MapCredits = () => {
  const palette = usePalette();
  const links = [
    ['© Mapbox', 'https://www.mapbox.com/about/maps/'],
    ['© OpenStreetMap', 'https://www.openstreetmap.org/copyright'],
    [t('improve_map'), 'https://apps.mapbox.com/feedback/'],
  ];
  return (
    <View testID="map-credits" style={[styles.row, { backgroundColor: palette.card }]}>
      {MAPBOX_LOGO ? (
        <Pressable
          role="link"
          aria-label="Mapbox"
          onPress={() => Linking.openURL('https://www.mapbox.com/')}
        >
          <Image
            source={MAPBOX_LOGO}
            resizeMode="contain"
            tintColor={inkOn(palette.card)}
            style={styles.logo}
          />
        </Pressable>
      ) : null}
      <View style={[styles.links, MAPBOX_LOGO ? styles.inTwoLines : null]}>
        {links.map(([label, url]) => (
          <AppText
            key={url}
            role="link"
            size={TYPE.small}
            tone="secondary"
            allowFontScaling={false}
            style={styles.link}
            onPress={() => Linking.openURL(url)}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
};

// With the logo this is 280 by 28, which fits the strip under the controls of a phone 320 wide.
const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-end',
    gap: SPACE.snug,
    paddingHorizontal: SPACE.snug,
    borderRadius: CORNER.tag,
  },
  logo: { width: 88, height: 23 },
  links: { flexDirection: 'row', columnGap: SPACE.snug },
  inTwoLines: { width: 168, flexWrap: 'wrap' },
  link: { lineHeight: 14 },
});

export default MapCredits;
