import { StyleSheet } from 'react-native';
import { BOLD } from '../../../theme/fonts';
import { Text } from './faceElements';

/** A marker's box is fixed, so its text ignores the device's text size. The list follows it. */
const FaceText = ({ size, colour, style, children }) => (
  <Text allowFontScaling={false} style={[styles.text, { fontSize: size, color: colour }, style]}>
    {children}
  </Text>
);

const styles = StyleSheet.create({
  text: { fontFamily: BOLD, letterSpacing: -0.3, textAlign: 'center', includeFontPadding: false },
});

export default FaceText;
