import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Tappable from '../../components/common/Tappable';
import { formatRadius } from '../../domain/distance';
import { RADIUS_CHOICES_M } from '../../domain/userPrefs';
import { useActions, useModel } from '../../state/AppModelProvider';
import { TOUCH } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

const RadiusPicker = () => {
  const palette = usePalette();
  const radiusM = useModel(({ prefs }) => prefs.radiusM);
  const { setRadius } = useActions();
  return (
    <View role="radiogroup" style={styles.row}>
      {RADIUS_CHOICES_M.map((choice) => {
        const on = choice === radiusM;
        return (
          <Tappable
            key={choice}
            role="radio"
            aria-checked={on}
            onPress={() => setRadius(choice)}
            style={[styles.choice, { backgroundColor: on ? palette.chipOn : palette.hairline }]}
          >
            <AppText bold tone={on ? 'onChipOn' : 'onChipOff'}>
              {formatRadius(choice)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  choice: {
    flex: 1,
    minHeight: TOUCH,
    borderRadius: TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default RadiusPicker;
