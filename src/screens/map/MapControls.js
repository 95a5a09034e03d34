import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import PillButton from '../../components/common/PillButton';
import RoundButton from '../../components/common/RoundButton';
import { t } from '../../i18n';
import { useActions, useModel } from '../../state/AppModelProvider';
import { FLOATING, SEE_THROUGH } from '../../theme/metrics';
import ReSearchButton from './ReSearchButton';

const MapControls = () => {
  const navigation = useNavigation();
  const found = useModel(({ result }) => result.points.length);
  const { locate, refresh } = useActions();
  const openList = () => {
    navigation.navigate('List');
    refresh();
  };
  return (
    <>
      <RoundButton
        testID="locate"
        icon="locate"
        label={t('locate')}
        onPress={locate}
        style={styles.locate}
      />
      <View style={styles.row}>
        <PillButton
          testID="list-button"
          quiet
          icon="list"
          label={`${t('list')} ${found}`}
          onPress={openList}
          style={styles.pill}
        />
        <ReSearchButton style={styles.pill} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  locate: { alignSelf: 'flex-end' },
  row: { ...SEE_THROUGH, flexDirection: 'row', justifyContent: 'space-between', gap: 8 },
  pill: { ...FLOATING, flexShrink: 1 },
});

export default memo(MapControls);
