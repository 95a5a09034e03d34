import { StyleSheet, View } from 'react-native';
import SectionHeading from '../../../components/common/SectionHeading';
import { t } from '../../../i18n';
import { useSelect } from '../../../state/hooks';
import { selectOperatorChoices } from '../../../state/selectors/filters';
import { CORNER, SPACE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/palette';
import MinimumPills from './MinimumPills';
import OperatorSwitch from './OperatorSwitch';

/** One kind's minimum and operators. A lone operator is listed only if there is something to tell. */
const FilterSection = ({ kind }) => {
  const palette = usePalette();
  const operators = useSelect(selectOperatorChoices).filter(
    ({ provider }) => provider.kind === kind,
  );
  const listsOperators =
    operators.length > 1 ||
    kind === 'car' ||
    operators.some(({ on, standing }) => !on || standing === 'frozen');
  return (
    <View style={styles.section}>
      <SectionHeading>{t(`kind_${kind}`)}</SectionHeading>
      {kind === 'car' ? null : <MinimumPills kind={kind} />}
      {listsOperators ? (
        <View style={[styles.card, { backgroundColor: palette.raised }]}>
          {operators.map((choice) => (
            <OperatorSwitch key={choice.provider.id} {...choice} />
          ))}
        </View>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  section: { gap: SPACE.snug },
  card: {
    borderRadius: CORNER.card,
    paddingHorizontal: SPACE.cosy,
    paddingVertical: SPACE.snug,
    gap: SPACE.snug,
  },
});

export default FilterSection;
