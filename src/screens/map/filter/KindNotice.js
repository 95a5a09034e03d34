import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Tappable from '../../../components/common/Tappable';
import { isInKorea } from '../../../domain/korea';
import { t } from '../../../i18n';
import { retry } from '../../../state/acts/refreshing';
import { useAct, useResult } from '../../../state/hooks';
import { CORNER, SPACE, TOUCH, TYPE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/palette';
import { troubleOf } from '../../shared/resultText';

// Amber, in a box, is for what has gone wrong.
const NOTICES = {
  uncovered: { text: 'uncovered' },
  noData: { text: 'no_data' },
  failed: { text: 'chip_failed', wrong: true },
  queued: { text: 'card_queued', wrong: true },
  quota: { text: 'chip_quota', wrong: true },
};

/** Under a chip: why its kind shows nothing, and the way on. Abroad, one message speaks for all. */
const KindNotice = ({ kind }) => {
  const act = useAct();
  const navigation = useNavigation();
  const palette = usePalette();
  const trouble = useResult((result) => isInKorea(result.query.centre) && troubleOf(result, kind));
  if (!NOTICES[trouble]) return null;
  const { text, wrong } = NOTICES[trouble];
  const tone = wrong ? 'onNotice' : 'onChipOff';
  const goOn = () =>
    trouble === 'uncovered' ? navigation.navigate('Find', { kinds: [kind] }) : act(retry, kind);
  return (
    <Tappable
      testID={`notice-${kind}`}
      aria-label={`${t(`kind_${kind}`)}: ${t(text)}`}
      onPress={goOn}
      style={[styles.target, wrong ? [styles.box, { backgroundColor: palette.notice }] : null]}
    >
      <View style={styles.line}>
        <AppText size={TYPE.small} tone={tone} maxFontSizeMultiplier={1.35} style={styles.text}>
          {t(text)}
        </AppText>
        <View style={[styles.chevron, { borderColor: palette[tone] }]} />
      </View>
    </Tappable>
  );
};

const styles = StyleSheet.create({
  target: { minHeight: TOUCH, marginHorizontal: -SPACE.tight },
  box: {
    justifyContent: 'center',
    marginHorizontal: 0,
    padding: SPACE.tight,
    borderRadius: CORNER.tag,
  },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  text: { flexShrink: 1, textAlign: 'center' },
  chevron: {
    width: 6,
    height: 6,
    marginRight: SPACE.tight,
    borderTopWidth: 1.5,
    borderRightWidth: 1.5,
    transform: [{ rotate: '45deg' }],
  },
});

export default KindNotice;
