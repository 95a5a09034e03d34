import { StyleSheet, View } from 'react-native';
import Glyph from '../../components/common/Glyph';
import LinkRow from '../../components/common/LinkRow';
import { dotted } from '../../components/common/pointText';
import { localName, t } from '../../i18n';
import { pickCity } from '../../state/acts/finding';
import { useAct, useSelect } from '../../state/hooks';
import { CORNER, EDGE, SPACE, TOUCH } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

const kindNames = ({ regions }) => dotted(...new Set(regions.map(({ kind }) => t(`kind_${kind}`))));

/** A city that was found empty or failing says so, and can be tried again. */
const CityRow = ({ city, onArrive, idPrefix = 'found' }) => {
  const act = useAct();
  const palette = usePalette();
  const going = useSelect(({ trips }) => trips.goingTo === city.id);
  const deadEnd = useSelect(({ trips }) => trips.deadEnds[city.id]);
  const circle = (
    <View style={[styles.circle, { backgroundColor: deadEnd ? palette.notice : palette.chipOff }]}>
      <Glyph
        name={deadEnd ? 'alert-circle-outline' : 'business-outline'}
        size={20}
        color={deadEnd ? palette.onNotice : palette.onChipOff}
      />
    </View>
  );
  return (
    <LinkRow
      testID={`${idPrefix}-${city.id}`}
      leading={circle}
      label={localName(city)}
      detail={deadEnd ? t(`city_${deadEnd}`) : kindNames(city)}
      busy={going}
      onPress={() => act(pickCity, city, onArrive)}
      style={styles.row}
    />
  );
};

const styles = StyleSheet.create({
  row: { paddingHorizontal: EDGE, paddingVertical: SPACE.snug, gap: SPACE.cosy },
  circle: {
    width: TOUCH,
    height: TOUCH,
    borderRadius: CORNER.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default CityRow;
