import { StyleSheet, View } from 'react-native';
import Glyph from '../../components/common/Glyph';
import OperatorIcon from '../../components/common/OperatorIcon';
import { batteryFigure, pointTitle, spoken, spokenPoint } from '../../components/common/pointText';
import Tappable from '../../components/common/Tappable';
import { localName, t } from '../../i18n';
import { showPoint } from '../../state/acts/picking';
import { useApp } from '../../state/AppStateProvider';
import { CORNER, SPACE, TOUCH, TYPE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { filled } from '../../theme/tints';
import { describeHandOff } from '../handOffText';
import { usePointLook } from '../usePointLook';
import CardText from './CardText';
import { useDistanceWords } from './useDistanceWords';

const OPEN_ICONS = { app: 'open-outline', store: 'storefront-outline', nothing: 'ban-outline' };

/** The figure that decides, and its unit. A garage has none, so its operator stands there. */
const headline = (point, provider) => {
  if (point.kind === 'car') return [localName(provider), ''];
  if (point.kind === 'scooter') return [batteryFigure(point), ''];
  return [point.availableCount, t('bike_unit', { count: point.availableCount })];
};

/** A card's face: the nearest usable point of its kind, and the button to its operator's app. */
const NearestRide = ({ point }) => {
  const app = useApp();
  const palette = usePalette();
  const { provider, grey } = usePointLook()(point);
  const { distance, note, line } = useDistanceWords(point);
  const { way, disabled, hint, label, caption } = describeHandOff(provider);
  const [figure, unit] = headline(point, provider);
  const tone = grey ? 'secondary' : 'text';
  const [ground, ink] = grey || disabled ? ['chipOff', 'onChipOff'] : ['accent', 'onAccent'];

  return (
    <>
      <Tappable
        testID={`nearest-${point.kind}`}
        aria-label={spoken(t(`nearest_${point.kind}`), spokenPoint(point, provider, grey), line)}
        onPress={() => showPoint(app, point)}
        style={styles.face}
      >
        <View style={styles.head}>
          <OperatorIcon provider={provider} grey={grey} size={28} />
          <CardText
            bold
            tone={tone}
            adjustsFontSizeToFit
            style={styles.figure}
            size={point.kind === 'car' ? TYPE.lead : TYPE.heading}
          >
            {figure}
            <CardText bold tone={tone} adjustsFontSizeToFit>
              {unit}
            </CardText>
          </CardText>
        </View>
        <CardText tone={tone} size={TYPE.chip}>
          <CardText bold tone={tone} size={TYPE.chip}>
            {distance ? `${distance} ` : ''}
          </CardText>
          {pointTitle(point, provider)}
        </CardText>
        <CardText tone="secondary">{note}</CardText>
      </Tappable>
      <Tappable
        testID={`nearest-open-${point.kind}`}
        aria-label={spoken(label, caption ?? localName(provider))}
        disabled={disabled}
        onPress={() => app.handOff.open(provider)}
        style={styles.openTarget}
      >
        <View style={[styles.open, filled(palette[ground])]}>
          <Glyph name={OPEN_ICONS[way]} size={16} color={palette[ink]} />
          <CardText bold tone={ink} size={TYPE.mark} allowFontScaling={false}>
            {hint}
          </CardText>
        </View>
      </Tappable>
    </>
  );
};

const styles = StyleSheet.create({
  face: { flex: 1, justifyContent: 'space-between', padding: SPACE.snug, paddingLeft: SPACE.cosy },
  head: {
    height: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.tight,
    marginLeft: -SPACE.tight,
    marginRight: 36,
  },
  figure: { flexShrink: 1 },
  openTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: TOUCH,
    padding: SPACE.snug,
    paddingLeft: 0,
    alignItems: 'flex-end',
  },
  open: {
    width: 36,
    height: 40,
    borderRadius: CORNER.tag,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default NearestRide;
