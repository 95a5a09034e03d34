import { useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { repeatSearch } from '../../state/acts/locating';
import { showPoint } from '../../state/acts/picking';
import { useApp } from '../../state/AppStateProvider';
import { EDGE, SEE_THROUGH } from '../../theme/metrics';
import Toast from '../shared/Toast';
import NoRides from './NoRides';
import ResultHeading from './ResultHeading';
import RideRows from './RideRows';

const NearbyListScreen = ({ navigation: { goBack } }) => {
  const app = useApp();
  const { top, bottom } = useSafeAreaInsets();

  // Measuring the rows would hold up the screen's slide, so they follow its first frame.
  const opened = useDeferredValue(true, false);

  const [pulled, setPulled] = useState(false);
  const pull = useCallback(async () => {
    setPulled(true);
    await repeatSearch(app);
    setPulled(false);
  }, [app]);
  const show = useCallback(
    (point) => {
      goBack();
      showPoint(app, point);
    },
    [app, goBack],
  );

  const empty = <NoRides onRetry={pull} onBack={goBack} />;
  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <ResultHeading onBack={goBack} onRefresh={pull} />
      {opened ? (
        <RideRows empty={empty} refreshing={pulled} onRefresh={pull} onShow={show} />
      ) : null}
      <View style={[styles.toast, { bottom: bottom + EDGE }]}>
        <Toast />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1 },
  toast: { ...SEE_THROUGH, position: 'absolute', left: EDGE, right: EDGE },
});

export default NearbyListScreen;
