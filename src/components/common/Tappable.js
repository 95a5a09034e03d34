import { Pressable, StyleSheet } from 'react-native';
import { feelTap } from '../../device/haptics';

/** Dims while pressed, and gives a light haptic unless the action gives its own. */
const Tappable = ({ onPress, haptic = true, role = 'button', style, ...rest }) => (
  <Pressable
    role={role}
    onPress={() => {
      if (haptic) feelTap();
      onPress();
    }}
    style={({ pressed }) => [style, pressed ? styles.pressed : null]}
    {...rest}
  />
);

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });

export default Tappable;
