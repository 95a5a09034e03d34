import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { repeatSearch } from '../../state/acts/locating';
import { showPoint } from '../../state/acts/picking';
import { callOffTrip } from '../../state/acts/travelling';
import { useAct } from '../../state/hooks';
import OpenSheet from '../map/sheets/OpenSheet';
import BehindSheet from '../shared/BehindSheet';
import FootToast from '../shared/FootToast';
import NoRides from './NoRides';
import ResultHeading from './ResultHeading';
import RideRows from './RideRows';

const NearbyListScreen = ({ navigation: { goBack } }) => {
  const act = useAct();
  const { top } = useSafeAreaInsets();
  useEffect(() => () => act(callOffTrip), [act]);

  const [pulled, setPulled] = useState(false);
  const pull = async () => {
    setPulled(true);
    await act(repeatSearch);
    setPulled(false);
  };
  const show = (point) => {
    goBack();
    act(showPoint, point);
  };

  const empty = <NoRides onRetry={pull} onBack={goBack} />;
  return (
    <View style={styles.page}>
      <BehindSheet style={[styles.page, { paddingTop: top }]}>
        <ResultHeading onBack={goBack} onRefresh={pull} />
        <RideRows empty={empty} refreshing={pulled} onRefresh={pull} onShow={show} />
      </BehindSheet>
      <FootToast />
      <OpenSheet overMap={false} />
    </View>
  );
};

const styles = StyleSheet.create({ page: { flex: 1 } });

export default NearbyListScreen;
