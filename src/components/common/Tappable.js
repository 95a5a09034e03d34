import { useId } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { feelTap } from '../../device/haptics';
import { mayPress } from './doubleTap';

/**
 * Dims while pressed, and gives a light haptic unless the action gives its own. A control whose
 * `meaning` changes counts as a new one to a double tap.
 */
const Tappable = ({ onPress, meaning, haptic = true, role = 'button', style, ...rest }) => {
  const id = useId();
  return (
    <Pressable
      role={role}
      onPress={() => {
        if (!mayPress(`${id}/${meaning}`)) return;
        if (haptic) feelTap();
        onPress();
      }}
      style={({ pressed }) => [style, pressed ? styles.pressed : null]}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });

export default Tappable;
