import { StyleSheet } from 'react-native';
import AppText from '../../components/common/AppText';
import { t } from '../../i18n';
import { useSelect } from '../../state/hooks';
import { CORNER, SPACE, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

/** `onEdge` hangs it on the top edge of a field, where it costs no room. */
const SampleLabel = ({ onEdge = false }) => {
  const palette = usePalette();
  const sample = useSelect(({ services }) => services.sample);
  return sample ? (
    <AppText
      size={TYPE.small}
      tone="onChipOff"
      maxFontSizeMultiplier={1.2}
      style={[styles.label, onEdge ? styles.onEdge : null, { backgroundColor: palette.hairline }]}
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
  onEdge: {
    position: 'absolute',
    top: -10,
    right: SPACE.cosy,
    paddingVertical: 0,
    pointerEvents: 'none',
  },
});

export default SampleLabel;
