// Where a screen reader's focus goes as a sheet opens and closes. The browser has its own version.
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

let lastPressed = { current: null };

/** A phone does not tell what has the focus, so each control says when it is pressed. */
export const noteOpener = (ref) => {
  lastPressed = ref;
};

export const currentOpener = () => lastPressed.current;

export const moveFocusTo = (element) => {
  if (element) AccessibilityInfo.sendAccessibilityEvent(element, 'focus');
};

/** Hears Android's back gesture until the returned clean-up is called. iOS's is a view's prop. */
export const watchEscape = (_dialog, onEscape) => {
  if (Platform.OS !== 'android') return undefined;
  const back = BackHandler.addEventListener('hardwareBackPress', () => {
    onEscape();
    return true;
  });
  return () => back.remove();
};
