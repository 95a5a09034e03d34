import { StyleSheet, View } from 'react-native';
import { spoken } from '../../../components/common/pointText';
import RoundButton from '../../../components/common/RoundButton';
import { t } from '../../../i18n';
import { openSheet } from '../../../state/acts/picking';
import { useAct, useSelect } from '../../../state/hooks';
import { selectAnyFilterSet } from '../../../state/selectors/filters';
import { CORNER, SPACE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/palette';

/** It wears a gold dot while any filter is set. */
const FiltersButton = ({ flat }) => {
  const act = useAct();
  const palette = usePalette();
  const isSet = useSelect(selectAnyFilterSet);
  return (
    <View>
      <RoundButton
        testID="filters"
        flat={flat}
        icon="options-outline"
        label={spoken(t('filters'), isSet && t('filters_set'))}
        onPress={() => act(openSheet, { type: 'filters' })}
      />
      {isSet ? (
        <View
          style={[styles.dot, { backgroundColor: palette.accent, borderColor: palette.card }]}
        />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  dot: {
    position: 'absolute',
    top: SPACE.snug,
    right: SPACE.snug,
    width: 13,
    height: 13,
    borderWidth: 2,
    borderRadius: CORNER.pill,
    pointerEvents: 'none',
  },
});

export default FiltersButton;
