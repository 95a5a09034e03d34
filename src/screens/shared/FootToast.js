import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EDGE, SEE_THROUGH } from '../../theme/metrics';
import Toast from './Toast';

/** The toast of a screen that has no controls at its foot. */
const FootToast = () => {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.foot, { bottom: bottom + EDGE }]}>
      <Toast />
    </View>
  );
};

const styles = StyleSheet.create({
  foot: { ...SEE_THROUGH, position: 'absolute', left: EDGE, right: EDGE },
});

export default FootToast;
