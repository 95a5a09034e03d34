import { StyleSheet, Text, View } from 'react-native';
import { BOLD } from '../../theme/fonts';
import { CORNER, TOUCH } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { filled, inked, sized } from '../../theme/tints';
import Glyph from './Glyph';
import { operatorLook } from './operatorLook';

/** Below the default size the mark could not be read, so the name must stand beside the icon. */
const OperatorIcon = ({ provider, grey = false, size = TOUCH }) => {
  const palette = usePalette();
  const look = operatorLook(provider);
  const [fill, ink] = grey ? [palette.staleFill, palette.markerEdge] : [look.colour, look.ink];
  return (
    <View aria-hidden style={[styles.circle, filled(fill), { width: size, height: size }]}>
      <Glyph name={look.kind} size={18} color={ink} />
      {size >= TOUCH ? (
        <Text allowFontScaling={false} style={[styles.mark, sized(look.markSize), inked(ink)]}>
          {look.mark}
        </Text>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  circle: { borderRadius: CORNER.pill, alignItems: 'center', justifyContent: 'center' },
  mark: { fontFamily: BOLD, letterSpacing: -0.2, marginTop: -2, marginBottom: 3 },
});

export default OperatorIcon;
