import { StyleSheet, Text, View } from 'react-native';
import { BOLD } from '../../theme/fonts';
import { usePalette } from '../../theme/palette';
import { filled, inked } from '../../theme/tints';
import Glyph from './Glyph';
import { serviceLook } from './serviceLook';

const ServiceIcon = ({ provider, grey = false }) => {
  const palette = usePalette();
  const look = serviceLook(provider);
  const [fill, ink] = grey ? [palette.staleFill, palette.markerEdge] : [look.colour, look.ink];
  return (
    <View aria-hidden style={[styles.circle, filled(fill)]}>
      <Glyph name={look.kind} size={20} color={ink} />
      <Text allowFontScaling={false} style={[styles.mark, inked(ink)]}>
        {look.mark}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    width: 44,
    height: 44,
    borderRadius: 22,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: { fontFamily: BOLD, fontSize: 10, lineHeight: 12, marginTop: -1 },
});

export default ServiceIcon;
