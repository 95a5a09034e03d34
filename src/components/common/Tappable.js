import { useId, useRef } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { feelTap } from '../../device/haptics';
import { noteOpener } from './dialogFocus';
import { mayPress } from './doubleTap';

// A press is reported just after its release. One that comes later is a screen reader's own.
const RELEASE_TO_PRESS_MS = 300;

// In a browser, Pressable would report a touch 50 ms late.
const AT_ONCE = Platform.select({ web: { delayPressIn: 0 } });

/**
 * Acts on what it showed when the finger landed, whatever it shows by the release. It dims while
 * pressed, and gives a light haptic unless the action gives its own. A control whose `meaning`
 * changes counts as a new one to a double tap.
 */
const Tappable = ({ onPress, meaning, haptic = true, role = 'button', style, ...rest }) => {
  const id = useId();
  const element = useRef(null);
  const touched = useRef(null);

  const press = () => {
    const isByTouch = touched.current && performance.now() < touched.current.until;
    const shown = isByTouch ? touched.current : { onPress, meaning };
    touched.current = null;
    if (!mayPress(`${id}/${shown.meaning}`)) return;
    if (haptic) feelTap();
    noteOpener(element);
    shown.onPress();
  };

  // In a browser, Pressable takes Space only for a button.
  const pressOnSpace = (event) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) press();
  };

  return (
    <Pressable
      ref={element}
      role={role}
      onPressIn={() => {
        touched.current = { onPress, meaning, until: Infinity };
      }}
      onPressOut={() => {
        if (touched.current) touched.current.until = performance.now() + RELEASE_TO_PRESS_MS;
      }}
      onPress={press}
      style={({ pressed }) => [style, pressed ? styles.pressed : null]}
      onKeyDown={Platform.OS === 'web' && role !== 'button' ? pressOnSpace : undefined}
      {...AT_ONCE}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });

export default Tappable;
