import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import { radiusText } from '../../components/common/pointText';
import Tappable from '../../components/common/Tappable';
import { RADIUS_CHOICES_M } from '../../domain/userPrefs';
import { setRadius } from '../../state/acts/searching';
import { useApp, useFrom } from '../../state/AppStateProvider';
import { SPACE, TOUCH } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';

const RadiusPicker = () => {
  const palette = usePalette();
  const radiusM = useFrom('preferences', ({ prefs }) => prefs.radiusM);
  const app = useApp();
  return (
    <View role="radiogroup" style={styles.row}>
      {RADIUS_CHOICES_M.map((choice) => {
        const on = choice === radiusM;
        return (
          <Tappable
            key={choice}
            role="radio"
            aria-checked={on}
            onPress={() => setRadius(app, choice)}
            style={[styles.choice, { backgroundColor: on ? palette.chipOn : palette.hairline }]}
          >
            <AppText bold tone={on ? 'onChipOn' : 'onChipOff'}>
              {radiusText(choice)}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.snug },
  choice: {
    flex: 1,
    minHeight: TOUCH,
    borderRadius: TOUCH / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default RadiusPicker;
