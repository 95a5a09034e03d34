import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import AppText from '../../components/common/AppText';
import { mayPress } from '../../components/common/doubleTap';
import { useApp, useFrom } from '../../state/AppStateProvider';
import { CORNER } from '../../theme/metrics';
import { failureText } from './resultText';

const Toast = () => {
  const { toasts } = useApp();
  const toast = useFrom('toasts', (state) => state.toast);
  const failures = useFrom('result', failureText);
  if (!useIsFocused() || !toast) return null;
  const { id, text, action } = toast;
  // Paper dismisses after the action, which would also dismiss a toast that the action raises.
  const onPress = () => mayPress(`toast/${id}`) && Promise.resolve().then(action.run);
  return (
    <Snackbar
      key={id}
      visible
      testID="toast"
      duration={action ? 8000 : 3000}
      action={action ? { label: action.label, onPress } : undefined}
      onDismiss={toasts.dismiss}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      <AppText tone="onToast">{text ?? failures}</AppText>
    </Snackbar>
  );
};

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0, paddingHorizontal: 0 },
  toast: { margin: 0, borderRadius: CORNER.card },
});

export default Toast;
