// What a face is made of. A marker's box is fixed, so its text ignores the device's text size.
import { StyleSheet, Text, View } from 'react-native';
import { FACE_TYPE } from './faceType';

export const FaceBox = ({ fill, style, children }) => (
  <View style={[style, { backgroundColor: fill }]}>{children}</View>
);

export const FaceText = ({ size, line, colour, children }) => (
  <Text
    allowFontScaling={false}
    style={[styles.text, { fontSize: size, lineHeight: line, color: colour }]}
  >
    {children}
  </Text>
);

const styles = StyleSheet.create({
  text: { ...FACE_TYPE, includeFontPadding: false },
});
