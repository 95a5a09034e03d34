import { Platform, StyleSheet, Text } from 'react-native';
import { BOLD, REGULAR } from '../../theme/fonts';
import { usePalette } from '../../theme/palette';

/** `tone` names a palette colour. */
const AppText = ({ size = 14, bold = false, tone = 'text', style, ...rest }) => {
  const palette = usePalette();
  const look = { fontSize: size, lineHeight: Math.round(size * 1.4), color: palette[tone] };
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      style={[styles.text, bold ? styles.bold : null, look, style]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  text: { fontFamily: REGULAR, ...Platform.select({ web: { wordBreak: 'keep-all' } }) },
  bold: { fontFamily: BOLD },
});

export default AppText;
