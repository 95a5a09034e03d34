import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import SmallPill from '../../components/common/SmallPill';
import { isFromRider } from '../../domain/reSearch';
import { t } from '../../i18n';
import { tapSearch } from '../../state/acts/locating';
import { useApp, useFrom } from '../../state/AppStateProvider';
import { SPACE, TYPE } from '../../theme/metrics';

/** Says so when the list's distances are not from where the rider is. */
const DistanceOrigin = () => {
  const app = useApp();
  const query = useFrom('result', (result) => result.query);
  const fromRider = useFrom('location', ({ fix }) => isFromRider(query, fix));
  const approximate = useFrom('location', ({ fix }) => fix?.approximate);
  if (fromRider && !approximate) return null;
  return (
    <View style={styles.row}>
      <AppText size={TYPE.chip} tone="secondary" style={styles.text}>
        {t(fromRider ? 'approximate' : 'distances_from_spot')}
      </AppText>
      {fromRider || approximate === undefined ? null : (
        <SmallPill
          flat
          testID="list-my-location"
          icon="navigate"
          label={t('my_location')}
          onPress={() => tapSearch(app, 'myLocation')}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.snug },
  text: { flex: 1 },
});

export default DistanceOrigin;
