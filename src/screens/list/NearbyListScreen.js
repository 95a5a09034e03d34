import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { repeatSearch } from '../../state/acts/locating';
import { showPoint } from '../../state/acts/picking';
import { useAct, useSelect } from '../../state/hooks';
import { selectSheetOpen } from '../../state/selectors/sheet';
import OpenSheet from '../map/sheets/OpenSheet';
import BehindSheet from '../shared/BehindSheet';
import FootToast from '../shared/FootToast';
import NoRides from './NoRides';
import ResultHeading from './ResultHeading';
import RideRows from './RideRows';

const NearbyListScreen = ({ navigation: { goBack } }) => {
  const act = useAct();
  const { top } = useSafeAreaInsets();
  const sheetOpen = useSelect(selectSheetOpen);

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
      {sheetOpen ? <OpenSheet overMap={false} /> : <FootToast />}
    </View>
  );
};

const styles = StyleSheet.create({ page: { flex: 1 } });

export default NearbyListScreen;
