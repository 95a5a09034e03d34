import { use } from 'react';
import { StyleSheet } from 'react-native';
import { BOLD } from '../../../theme/fonts';
import { Text } from './faceElements';
import { TextZoom } from './textZoom';

/** A marker's box is fixed, so its text ignores the device's text size. The list follows it. */
const FaceText = ({ size, line, colour, style, children }) => {
  const zoom = use(TextZoom);
  return (
    <Text
      allowFontScaling={false}
      style={[
        styles.text,
        { fontSize: size / zoom, lineHeight: line && line / zoom, color: colour },
        style,
      ]}
    >
      {children}
    </Text>
  );
};

const styles = StyleSheet.create({
  text: { fontFamily: BOLD, letterSpacing: -0.3, textAlign: 'center', includeFontPadding: false },
});

export default FaceText;
