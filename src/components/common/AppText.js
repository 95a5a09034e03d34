import { Platform, StyleSheet, Text } from 'react-native';
import { BOLD, REGULAR } from '../../theme/fonts';
import { TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { freelySized, inked, sized } from '../../theme/tints';

/** `tone` names a palette colour. */
const AppText = ({ size = TYPE.body, bold = false, tone = 'text', style, ...rest }) => {
  const palette = usePalette();
  // With a fixed line height, iOS can shrink text that adjusts to fit until it cannot be read.
  const type = rest.adjustsFontSizeToFit ? freelySized(size) : sized(size);
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      style={[styles.text, bold ? styles.bold : null, type, inked(palette[tone]), style]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  text: { fontFamily: REGULAR, ...Platform.select({ web: { wordBreak: 'keep-all' } }) },
  bold: { fontFamily: BOLD },
});

export default AppText;
