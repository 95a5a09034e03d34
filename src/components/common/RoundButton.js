import { StyleSheet } from 'react-native';
import { CORNER, FLOATING, ROUND } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import Glyph from './Glyph';
import Tappable from './Tappable';

/** Floats over the map, unless `flat`. */
const RoundButton = ({ icon, label, flat = false, tone = 'text', style, ...rest }) => {
  const palette = usePalette();
  const floating = flat ? null : [FLOATING, { backgroundColor: palette.card }];
  return (
    <Tappable aria-label={label} style={[styles.round, floating, style]} {...rest}>
      <Glyph name={icon} size={24} color={palette[tone]} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  round: {
    width: ROUND,
    height: ROUND,
    borderRadius: CORNER.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default RoundButton;
