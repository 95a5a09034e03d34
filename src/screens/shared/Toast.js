import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import AppText from '../../components/common/AppText';
import { mayPress } from '../../components/common/doubleTap';
import { t } from '../../i18n';
import { follow } from '../../state/acts/handingOff';
import { retry } from '../../state/acts/refreshing';
import { dismissToast } from '../../state/acts/toasting';
import { useAct, useResult, useSelect } from '../../state/hooks';
import { selectSheetOpen } from '../../state/selectors/sheet';
import { CORNER } from '../../theme/metrics';
import { canRetry, failureText } from './resultText';

const BRIEF_MS = 3000;
const LONG_MS = 8000;

/** Each place for a toast has one. It shows on the screen in front, and over a sheet if one is open. */
const Toast = ({ overSheet = false }) => {
  const act = useAct();
  const toast = useSelect((state) =>
    selectSheetOpen(state) === overSheet ? state.toasts.toast : null,
  );
  const failures = useResult(failureText);
  const retries = useResult(canRetry);
  if (!useIsFocused() || !toast) return null;

  // Paper dismisses after the action, which would also dismiss a toast that the action raises.
  const offer = (label, run) => ({
    label: t(label),
    onPress: () => mayPress(`toast/${toast.id}`) && Promise.resolve().then(run),
  });
  const { text, action } = {
    message: { text: toast.text },
    failures: { text: failures, action: retries ? offer('retry', () => act(retry)) : undefined },
    cancelled: {
      text: t('open_cancelled'),
      action: toast.steps?.length ? offer('open_store', () => act(follow, toast.steps)) : undefined,
    },
  }[toast.type];

  return (
    <Snackbar
      key={toast.id}
      visible
      testID="toast"
      duration={toast.type === 'message' ? BRIEF_MS : LONG_MS}
      action={action}
      onDismiss={() => act(dismissToast)}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      <AppText tone="onToast">{text}</AppText>
    </Snackbar>
  );
};

const styles = StyleSheet.create({
  wrapper: { position: 'relative', paddingBottom: 0, paddingHorizontal: 0 },
  toast: { margin: 0, borderRadius: CORNER.card },
});

export default Toast;
