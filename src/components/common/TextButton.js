import { StyleSheet } from 'react-native';
import { SPACE, TOUCH } from '../../theme/metrics';
import AppText from './AppText';
import Tappable from './Tappable';

/** The quietest button, for a heading's side. */
const TextButton = ({ label, ...rest }) => (
  <Tappable style={styles.target} {...rest}>
    <AppText bold tone={rest.disabled ? 'secondary' : 'text'} maxFontSizeMultiplier={1.35}>
      {label}
    </AppText>
  </Tappable>
);

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    paddingHorizontal: SPACE.snug,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default TextButton;
