import { StyleSheet, Text, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import LinkRow from '../../../components/common/LinkRow';
import OperatorIcon from '../../../components/common/OperatorIcon';
import PillButton from '../../../components/common/PillButton';
import { pointTitle } from '../../../components/common/pointText';
import SlideUpSheet from '../../../components/common/SlideUpSheet';
import { localName, t } from '../../../i18n';
import { useApp, useFrom } from '../../../state/AppStateProvider';
import { EDGE, SPACE, TYPE } from '../../../theme/metrics';
import { describeHandOff } from '../../shared/handOffText';
import { usePointLook } from '../../shared/usePointLook';
import PointAvailability from './PointAvailability';
import PointCaveats from './PointCaveats';
import PointDistance from './PointDistance';
import SheetTitle from './SheetTitle';
import UsableOffer from './UsableOffer';
import { useUsableOffer } from './useUsableOffer';

const PointSheet = ({ sheet, frame }) => {
  const { map, handOff } = useApp();
  const listed = useFrom('guide', ({ selected }) => selected);
  const point = listed ?? sheet.point;
  const { provider, grey } = usePointLook()(point);
  const offered = useUsableOffer(point, !listed?.usable);
  const others = useFrom('result', ({ points }) => points).filter(
    ({ id }) => id !== point.id && sheet.pile.includes(id),
  );
  const usableOthers = others.filter(({ usable }) => usable).length;
  const { label, caption, disabled } = describeHandOff(provider);
  const showOthers = () => map.openSheet({ type: 'choices', point, pile: sheet.pile, back: sheet });

  const header = (
    <View style={styles.operator}>
      <OperatorIcon provider={provider} grey={!listed || grey} />
      <View style={styles.names}>
        <SheetTitle numberOfLines={2}>{pointTitle(point, provider)}</SheetTitle>
        <AppText size={TYPE.small} tone="secondary" maxFontSizeMultiplier={1.5}>
          {point.name ? (
            <>
              <Text>{localName(provider)}</Text>
              {' · '}
            </>
          ) : null}
          <Text>{t(`kind_${point.kind}`)}</Text>
        </AppText>
      </View>
    </View>
  );
  const footer = (
    <>
      {offered ? <UsableOffer offered={offered} picked={point} /> : null}
      <PillButton
        testID="open-app"
        label={label}
        look={offered ? 'quiet' : 'gold'}
        meaning={point.id}
        disabled={disabled}
        onPress={() => handOff.open(provider)}
      />
      {caption ? (
        <AppText
          size={TYPE.small}
          tone="secondary"
          maxFontSizeMultiplier={1.35}
          style={styles.caption}
        >
          {caption}
        </AppText>
      ) : null}
    </>
  );

  return (
    <SlideUpSheet testID="point-sheet" header={header} footer={footer} {...frame}>
      <View style={styles.body}>
        {listed ? (
          <PointAvailability point={point} grey={grey} />
        ) : (
          <AppText size={TYPE.lead}>
            {t(point.kind === 'scooter' ? 'gone_scooter' : 'gone_place')}
          </AppText>
        )}
        <View>
          <PointDistance point={point} />
          <PointCaveats point={point} grey={grey} />
        </View>
        {others.length > 0 ? (
          <LinkRow
            testID="more-here"
            label={t('more_here', { count: others.length })}
            detail={usableOthers < others.length && t('usable_now', { count: usableOthers })}
            onPress={showOthers}
          />
        ) : null}
      </View>
    </SlideUpSheet>
  );
};

const styles = StyleSheet.create({
  operator: { flexDirection: 'row', alignItems: 'center', gap: SPACE.cosy },
  names: { flex: 1 },
  body: { paddingHorizontal: EDGE, paddingTop: SPACE.tight, gap: SPACE.snug },
  caption: { textAlign: 'center' },
});

export default PointSheet;
