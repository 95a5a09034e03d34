import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import AppText from './AppText';
import Glyph from './Glyph';
import PillButton from './PillButton';

const NothingHere = ({ icon, title, action, wrong = true }) => {
  const palette = usePalette();
  return (
    <View style={[styles.page, { backgroundColor: palette.page }]}>
      <View style={[styles.circle, { backgroundColor: wrong ? palette.notice : palette.chipOff }]}>
        <Glyph name={icon} size={48} color={wrong ? palette.onNotice : palette.onChipOff} />
      </View>
      <AppText size={TYPE.heading} bold style={styles.title}>
        {title}
      </AppText>
      {action ? <PillButton label={action.label} onPress={action.run} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.wide,
    padding: SPACE.vast,
  },
  circle: {
    width: 100,
    height: 100,
    borderRadius: CORNER.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: { textAlign: 'center' },
});

export default NothingHere;
