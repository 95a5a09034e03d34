import { StyleSheet, View } from 'react-native';
import Glyph from '../../../components/common/Glyph';
import { spoken } from '../../../components/common/pointText';
import Tappable from '../../../components/common/Tappable';
import { localName } from '../../../i18n';
import { openOperator } from '../../../state/acts/handingOff';
import { useAct } from '../../../state/hooks';
import { CORNER, SPACE, TOUCH, TYPE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/palette';
import { describeHandOff } from '../../shared/handOffText';
import CardText from './CardText';

export const OPEN_BUTTON = { width: 36, height: 40 };

/** In a card's corner: straight to the operator's app, or to the store where only that can open. */
const CardOpenButton = ({ provider, grey }) => {
  const act = useAct();
  const palette = usePalette();
  const { icon, disabled, hint, label, caption } = describeHandOff(provider);
  const [ground, ink] = grey || disabled ? ['chipOff', 'onChipOff'] : ['accent', 'onAccent'];
  return (
    <Tappable
      testID={`nearest-open-${provider.kind}`}
      aria-label={spoken(label, caption ?? localName(provider))}
      disabled={disabled}
      onPress={() => act(openOperator, provider)}
      style={styles.target}
    >
      <View style={[styles.button, { backgroundColor: palette[ground] }]}>
        <Glyph name={icon} size={16} color={palette[ink]} />
        <CardText bold tone={ink} size={TYPE.mark} allowFontScaling={false}>
          {hint}
        </CardText>
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: TOUCH,
    padding: SPACE.snug,
    paddingLeft: 0,
    alignItems: 'flex-end',
  },
  button: {
    ...OPEN_BUTTON,
    borderRadius: CORNER.tag,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default CardOpenButton;
