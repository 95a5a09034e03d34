import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/common/AppText';
import Tappable from '../../../components/common/Tappable';
import { t } from '../../../i18n';
import { useApp, useFrom } from '../../../state/AppStateProvider';
import { refreshFor } from '../../../state/refreshPolicy';
import { CORNER, FLOATING, SPACE, TOUCH, TYPE } from '../../../theme/metrics';
import { usePalette } from '../../../theme/palette';

const retry = (app) => refreshFor(app, 'retry');
const offerCities = (app, kind) => app.map.openSheet({ type: 'cities', kinds: [kind] });

const QUIET = { ground: 'chipOff', tone: 'onChipOff' };
const NOTICES = {
  uncovered: { ...QUIET, text: 'uncovered', run: offerCities },
  noData: { ...QUIET, text: 'no_data', run: retry },
  failed: { ground: 'notice', tone: 'onNotice', text: 'chip_failed', run: retry },
};

/** Under a chip: why its kind shows nothing, and the way on. */
const KindNotice = ({ kind }) => {
  const app = useApp();
  const palette = usePalette();
  const notice = useFrom('result', ({ kinds }) => NOTICES[kinds[kind]?.state]);
  if (!notice) return null;
  const { text, ground, tone, run } = notice;
  return (
    <Tappable
      testID={`notice-${kind}`}
      aria-label={`${t(`kind_${kind}`)}: ${t(text)}`}
      onPress={() => run(app, kind)}
      style={[styles.notice, { backgroundColor: palette[ground] }]}
    >
      <AppText size={TYPE.small} tone={tone} maxFontSizeMultiplier={1.35} style={styles.text}>
        {t(text)}
      </AppText>
      <View style={[styles.chevron, { borderColor: palette[tone] }]} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  notice: {
    ...FLOATING,
    minHeight: TOUCH,
    borderRadius: CORNER.tag,
    padding: SPACE.tight,
    flexDirection: 'row',
    alignItems: 'center',
  },
  chevron: {
    width: 6,
    height: 6,
    marginRight: SPACE.tight,
    borderTopWidth: 1.5,
    borderRightWidth: 1.5,
    transform: [{ rotate: '45deg' }],
  },
  text: { flex: 1, textAlign: 'center' },
});

export default memo(KindNotice);
