import { Platform, StyleSheet, Text } from 'react-native';
import { BOLD, REGULAR } from '../../theme/fonts';
import { TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

const LINE_HEIGHT = 1.4;

/** `size` is one of `TYPE`, and `tone` names a palette colour. */
const AppText = ({ size = TYPE.body, bold = false, tone = 'text', style, ...rest }) => {
  const palette = usePalette();
  // With a fixed line height, iOS can shrink text that adjusts to fit until it cannot be read.
  const type = rest.adjustsFontSizeToFit ? { fontSize: size } : sizes[size];
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      style={[{ color: palette[tone] }, styles.text, bold ? styles.bold : null, type, style]}
      {...rest}
    />
  );
};

const lineOf = (size) => ({ fontSize: size, lineHeight: Math.round(size * LINE_HEIGHT) });

const sizes = StyleSheet.create(
  Object.fromEntries(Object.values(TYPE).map((size) => [size, lineOf(size)])),
);

const styles = StyleSheet.create({
  text: { fontFamily: REGULAR, ...Platform.select({ web: { wordBreak: 'keep-all' } }) },
  bold: { fontFamily: BOLD },
});

export default AppText;
