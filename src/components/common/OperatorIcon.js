import { StyleSheet, Text, View } from 'react-native';
import { BOLD } from '../../theme/fonts';
import { CORNER, TOUCH } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Glyph from './Glyph';
import { operatorLook } from './operatorLook';

/** A `small` one has no room for the mark, so the name must stand beside it. */
const OperatorIcon = ({ provider, grey = false, small = false }) => {
  const palette = usePalette();
  const look = operatorLook(provider);
  const [fill, ink] = grey ? [palette.staleFill, palette.markerEdge] : [look.colour, look.ink];
  return (
    <View
      aria-hidden
      style={[{ backgroundColor: fill }, styles.circle, small ? styles.small : null]}
    >
      <Glyph name={look.kind} size={18} color={ink} />
      {small ? null : (
        <Text
          allowFontScaling={false}
          style={[{ fontSize: look.markSize, color: ink }, styles.mark]}
        >
          {look.mark}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  small: { width: 28, height: 28 },
  circle: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: CORNER.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mark: { fontFamily: BOLD, lineHeight: 14, letterSpacing: -0.2, marginTop: -2, marginBottom: 3 },
});

export default OperatorIcon;
