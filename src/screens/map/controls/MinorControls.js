import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import RoundButton from '../../../components/common/RoundButton';
import SmallPill from '../../../components/common/SmallPill';
import { t } from '../../../i18n';
import { locate } from '../../../state/acts/locating';
import { useAct, useSelect } from '../../../state/hooks';
import { selectLocationOff } from '../../../state/selectors/basics';
import { selectReSearchMeaning } from '../../../state/selectors/rider';
import { ROUND, SEE_THROUGH, SPACE } from '../../../theme/metrics';
import DataAge from '../../shared/DataAge';
import Toast from '../../shared/Toast';

/** The locate control. Beside it, where they cost the map least room, are the pills and the toast. */
const MinorControls = () => {
  const act = useAct();
  const navigation = useNavigation();
  const locationOff = useSelect(selectLocationOff);
  const buttonLocates = useSelect((state) => selectReSearchMeaning(state) === 'myLocation');
  return (
    <View style={styles.row}>
      <View style={styles.beside}>
        <Toast />
        <View style={styles.pills}>
          <DataAge />
          {locationOff ? (
            <SmallPill
              testID="choose-city"
              icon="business-outline"
              label={t('choose_city')}
              onPress={() => navigation.navigate('Find')}
            />
          ) : null}
        </View>
      </View>
      {buttonLocates ? null : (
        <RoundButton
          testID="locate"
          icon="locate"
          label={t('locate')}
          onPress={() => act(locate)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    ...SEE_THROUGH,
    minHeight: ROUND,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACE.snug,
  },
  beside: { ...SEE_THROUGH, flex: 1 },
  pills: { ...SEE_THROUGH, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.snug },
});

export default MinorControls;
