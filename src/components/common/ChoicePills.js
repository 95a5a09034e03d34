import { StyleSheet, View } from 'react-native';
import { SPACE, TOUCH } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import AppText from './AppText';
import Tappable from './Tappable';

/** One of a few `choices`, each `{ value, label }` with an optional `spokenLabel` and `testID`. */
const ChoicePills = ({ label, choices, chosen, onChoose, ground = 'chipOff' }) => {
  const palette = usePalette();
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      {choices.map((choice) => {
        const on = choice.value === chosen;
        return (
          <Tappable
            key={choice.value}
            testID={choice.testID}
            role="radio"
            aria-checked={on}
            aria-label={choice.spokenLabel}
            onPress={() => onChoose(choice.value)}
            style={[styles.choice, { backgroundColor: palette[on ? 'chipOn' : ground] }]}
          >
            <AppText bold tone={on ? 'onChipOn' : 'onChipOff'}>
              {choice.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.snug },
  choice: {
    flexGrow: 1,
    minWidth: TOUCH,
    minHeight: TOUCH,
    paddingHorizontal: SPACE.snug,
    borderRadius: TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default ChoicePills;
