import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import RoundButton from '../../../components/common/RoundButton';
import { t } from '../../../i18n';
import { SEE_THROUGH, SPACE } from '../../../theme/metrics';
import SampleLabel from '../../shared/SampleLabel';
import KindColumns from '../filter/KindColumns';
import KindNotice from '../filter/KindNotice';
import MapNotices from './MapNotices';

/** What stands under the chips. */
const MapHead = () => {
  const navigation = useNavigation();
  const extras = {
    bike: (
      <RoundButton testID="menu" icon="menu" label={t('menu')} onPress={navigation.openDrawer} />
    ),
    car: (
      <View style={styles.label}>
        <SampleLabel />
      </View>
    ),
  };
  return (
    <View style={styles.head}>
      <KindColumns>
        {(kind) => (
          <>
            <KindNotice kind={kind} />
            {extras[kind]}
          </>
        )}
      </KindColumns>
      <MapNotices />
    </View>
  );
};

const styles = StyleSheet.create({
  head: { ...SEE_THROUGH, gap: SPACE.tight },
  label: { alignSelf: 'flex-end', pointerEvents: 'none' },
});

export default memo(MapHead);
