import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import RoundButton from '../../components/common/RoundButton';
import SmallPill from '../../components/common/SmallPill';
import { t } from '../../i18n';
import { locate } from '../../state/acts/locating';
import { useApp, useFrom } from '../../state/AppStateProvider';
import { isLocationOff } from '../../state/stores/location';
import { SEE_THROUGH, SPACE } from '../../theme/metrics';
import DataAge from '../DataAge';

const MinorControls = () => {
  const app = useApp();
  const locationOff = useFrom('location', isLocationOff);
  return (
    <View style={styles.row}>
      <DataAge />
      {locationOff ? (
        <SmallPill
          testID="choose-city"
          icon="business-outline"
          label={t('choose_city')}
          onPress={() => app.map.openSheet({ type: 'cities' })}
        />
      ) : null}
      <RoundButton
        testID="locate"
        icon="locate"
        label={t('locate')}
        onPress={() => locate(app)}
        style={styles.locate}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { ...SEE_THROUGH, flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.snug },
  locate: { marginLeft: 'auto' },
});

export default memo(MinorControls);
