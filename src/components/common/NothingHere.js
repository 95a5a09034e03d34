import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/palette';
import AppText from './AppText';
import Glyph from './Glyph';
import PillButton from './PillButton';

const NothingHere = ({ icon, title, action }) => {
  const palette = usePalette();
  return (
    <View style={[styles.page, { backgroundColor: palette.page }]}>
      <View style={[styles.circle, { backgroundColor: palette.notice }]}>
        <Glyph name={icon} size={48} color={palette.onNotice} />
      </View>
      <AppText size={18} bold style={styles.title}>
        {title}
      </AppText>
      {action ? <PillButton label={action.label} onPress={action.run} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 24, padding: 32 },
  circle: {
    width: 100,
    height: 100,
    borderRadius: 50,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { textAlign: 'center' },
});

export default NothingHere;
