import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import RoundButton from '../../../components/common/RoundButton';
import SmallPill from '../../../components/common/SmallPill';
import { t } from '../../../i18n';
import { locate } from '../../../state/acts/locating';
import { useApp, useFrom } from '../../../state/AppStateProvider';
import { isLocationOff } from '../../../state/stores/location';
import { SEE_THROUGH, SPACE } from '../../../theme/metrics';
import DataAge from '../../shared/DataAge';
import Toast from '../../shared/Toast';

/** The locate control. Beside it, where they cost the map least room, are the pills and the toast. */
const MinorControls = ({ covered }) => {
  const app = useApp();
  const locationOff = useFrom('location', isLocationOff);
  return (
    <View style={styles.row}>
      <View style={styles.beside}>
        {covered ? null : <Toast />}
        <View style={styles.pills}>
          <DataAge />
          {locationOff ? (
            <SmallPill
              testID="choose-city"
              icon="business-outline"
              label={t('choose_city')}
              onPress={() => app.map.openSheet({ type: 'cities' })}
            />
          ) : null}
        </View>
      </View>
      <RoundButton testID="locate" icon="locate" label={t('locate')} onPress={() => locate(app)} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { ...SEE_THROUGH, flexDirection: 'row', alignItems: 'flex-end', gap: SPACE.snug },
  beside: { ...SEE_THROUGH, flex: 1 },
  pills: { ...SEE_THROUGH, flexDirection: 'row', gap: SPACE.snug },
});

export default memo(MinorControls);
