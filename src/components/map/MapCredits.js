import { Linking, StyleSheet, View } from 'react-native';
import { t } from '../../i18n';
import { CORNER, SPACE, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import AppText from '../common/AppText';

const MapCredits = () => {
  const palette = usePalette();
  const links = [
    ['© Mapbox', 'https://www.mapbox.com/about/maps/'],
    ['© OpenStreetMap', 'https://www.openstreetmap.org/copyright'],
    [t('improve_map'), 'https://apps.mapbox.com/feedback/'],
  ];
  return (
    <View style={[styles.row, { backgroundColor: palette.card }]}>
      {links.map(([label, url]) => (
        <AppText
          key={url}
          role="link"
          size={TYPE.small}
          tone="secondary"
          allowFontScaling={false}
          onPress={() => Linking.openURL(url)}
        >
          {label}
        </AppText>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignSelf: 'flex-end',
    gap: SPACE.snug,
    paddingHorizontal: SPACE.snug,
    borderRadius: CORNER.pill,
  },
});

export default MapCredits;
