import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import AppText from '../components/common/AppText';
import { useActions, useModel } from '../state/AppModelProvider';

const Toast = () => {
  const toast = useModel((state) => state.toast);
  const { dismissToast } = useActions();
  if (!useIsFocused() || !toast) return null;
  const { id, text, action } = toast;
  // Paper dismisses after the action, which would also dismiss a toast that the action raises.
  const onPress = () => Promise.resolve().then(action.run);
  return (
    <Snackbar
      key={id}
      visible
      testID="toast"
      duration={action ? 8000 : 3000}
      action={action ? { label: action.label, onPress } : undefined}
      onDismiss={dismissToast}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      <AppText tone="onToast">{text}</AppText>
    </Snackbar>
  );
};

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0, paddingHorizontal: 0 },
  toast: { margin: 0, borderRadius: 16 },
});

export default Toast;
