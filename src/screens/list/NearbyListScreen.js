import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import NothingHere from '../../components/common/NothingHere';
import { t } from '../../i18n';
import { useActions, useModel } from '../../state/AppModelProvider';
import { EDGE, SEE_THROUGH } from '../../theme/metrics';
import { resultSummary, widenAction } from '../resultText';
import Toast from '../Toast';
import ListHeader from './ListHeader';
import RideRows from './RideRows';

const NearbyListScreen = ({ navigation }) => {
  const { top, bottom } = useSafeAreaInsets();
  const result = useModel((state) => state.result);
  const { repeatSearch, setRadius } = useActions();

  // Measuring the rows would hold up the screen's slide, so they follow its first frame.
  const opened = useDeferredValue(true, false);

  const [pulled, setPulled] = useState(false);
  if (pulled && !result.searching) setPulled(false);
  const pull = () => {
    repeatSearch();
    setPulled(true);
  };

  const retry = result.searching ? null : { label: t('retry'), run: pull };
  const empty = (
    <NothingHere
      icon={['ok', 'loading'].includes(result.status) ? 'search' : 'cloud-offline-outline'}
      title={resultSummary(result)}
      action={result.status === 'ok' ? widenAction(result, setRadius) : retry}
    />
  );

  return (
    <View style={[styles.page, { paddingTop: top }]}>
      <ListHeader result={result} onBack={navigation.goBack} onRefresh={pull} />
      {opened ? (
        <RideRows points={result.points} empty={empty} refreshing={pulled} onRefresh={pull} />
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
