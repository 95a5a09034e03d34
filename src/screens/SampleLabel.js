import { StyleSheet } from 'react-native';
import AppText from '../components/common/AppText';
import { t } from '../i18n';
import { useModel } from '../state/AppModelProvider';
import { usePalette } from '../theme/palette';

const SampleLabel = () => {
  const palette = usePalette();
  const sample = useModel((state) => state.sample);
  return sample ? (
    <AppText
      size={12}
      tone="onChipOff"
      maxFontSizeMultiplier={1.2}
      style={[styles.label, { backgroundColor: palette.chipOff }]}
    >
      {t('sample_data')}
    </AppText>
  ) : null;
};

const styles = StyleSheet.create({
  label: { paddingHorizontal: 8, paddingVertical: 2, borderRadius: 10, overflow: 'hidden' },
});

export default SampleLabel;
