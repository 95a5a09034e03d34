import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import RoundButton from '../../../components/common/RoundButton';
import Tappable from '../../../components/common/Tappable';
import { t } from '../../../i18n';
import { CORNER, FLOATING, ROUND, SPACE, TYPE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/palette';
import SampleLabel from '../../shared/SampleLabel';

/** Looks like a field, and opens the screen that has the real one. The menu is at its start. */
const FindField = () => {
  const navigation = useNavigation();
  const palette = usePalette();
  return (
    <View style={[styles.field, { backgroundColor: palette.card }]}>
      <RoundButton
        flat
        testID="menu"
        icon="menu"
        label={t('menu')}
        onPress={navigation.openDrawer}
      />
      <Tappable
        testID="find"
        onPress={() => navigation.navigate('Find', { typing: true })}
        style={styles.prompt}
      >
        <AppText size={TYPE.lead} tone="secondary" numberOfLines={1} maxFontSizeMultiplier={1.35}>
          {t('find')}
        </AppText>
      </Tappable>
      <SampleLabel onEdge />
    </View>
  );
};

const styles = StyleSheet.create({
  field: { ...FLOATING, flex: 1, height: ROUND, flexDirection: 'row', borderRadius: CORNER.pill },
  prompt: { flex: 1, justifyContent: 'center', paddingRight: SPACE.cosy },
});

export default FindField;
