import { StyleSheet, View } from 'react-native';
import { CORNER, SPACE, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import AppText from './AppText';
import Glyph from './Glyph';
import PillButton from './PillButton';

/** `actions` are PillButton's props. With no `icon` it is compact, for sharing a screen. */
const NothingHere = ({ icon, title, detail, actions = [], wrong = true }) => {
  const palette = usePalette();
  return (
    <View style={[styles.page, icon ? styles.roomy : null, { backgroundColor: palette.page }]}>
      {icon ? (
        <View
          style={[styles.circle, { backgroundColor: wrong ? palette.notice : palette.chipOff }]}
        >
          <Glyph name={icon} size={48} color={wrong ? palette.onNotice : palette.onChipOff} />
        </View>
      ) : null}
      <AppText size={icon ? TYPE.heading : TYPE.lead} bold style={styles.title}>
        {title}
      </AppText>
      {detail ? (
        <AppText tone="secondary" style={styles.title}>
          {detail}
        </AppText>
      ) : null}
      {actions.map((action) => (
        <PillButton key={action.label} {...action} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.cosy,
    padding: SPACE.roomy,
  },
  roomy: { gap: SPACE.roomy, padding: SPACE.wide },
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
