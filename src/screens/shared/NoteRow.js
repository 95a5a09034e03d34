import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import { SPACE, TYPE } from '../../theme/metrics';

/** A short line, with any small buttons beside it. */
const NoteRow = ({ text, bold = false, style, children }) => (
  <View style={[styles.row, style]}>
    <AppText
      size={TYPE.chip}
      bold={bold}
      tone={bold ? 'text' : 'secondary'}
      maxFontSizeMultiplier={1.5}
      style={styles.text}
    >
      {text}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.snug },
  text: { flex: 1 },
});

export default NoteRow;
