import { StyleSheet } from 'react-native';
import AppText from '../../components/common/AppText';
import { t } from '../../i18n';
import { useApp } from '../../state/AppStateProvider';
import { CORNER, SPACE, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

const SampleLabel = () => {
  const palette = usePalette();
  const { sample } = useApp().services;
  return sample ? (
    <AppText
      size={TYPE.small}
      tone="onChipOff"
      maxFontSizeMultiplier={1.2}
      style={[styles.label, { backgroundColor: palette.chipOff }]}
    >
      {t('sample_data')}
    </AppText>
  ) : null;
};

const styles = StyleSheet.create({
  label: {
    paddingHorizontal: SPACE.snug,
    paddingVertical: SPACE.hair,
    borderRadius: CORNER.pill,
    overflow: 'hidden',
  },
});

export default SampleLabel;
