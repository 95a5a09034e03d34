import { StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import Tappable from '../../components/common/Tappable';
import { KINDS } from '../../domain/kinds';
import { t } from '../../i18n';
import { useActions, useModel } from '../../state/AppModelProvider';
import { SEE_THROUGH, TOUCH } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import KindChip from './KindChip';

// Shares of the row that fit both languages on a 360-wide screen.
const WIDTHS = { bike: 1.08, scooter: 0.92, car: 1.02 };

/** `below` places a control under a kind's chip, where no other chip's notice can push it down. */
const KindFilterBar = ({ below }) => {
  const palette = usePalette();
  const kinds = useModel(({ result }) => result.kinds);
  const { toggleKind, offerCoverage, retry } = useActions();
  const notices = {
    uncovered: { text: t('uncovered'), run: offerCoverage },
    failed: { text: t('chip_failed'), run: retry },
  };

  return (
    <View style={styles.bar}>
      {KINDS.map((kind) => {
        const notice = notices[kinds[kind]?.state];
        return (
          <View key={kind} style={[styles.column, { flex: WIDTHS[kind] }]}>
            <KindChip kind={kind} {...kinds[kind]} onToggle={toggleKind} />
            {notice ? (
              <Tappable
                testID={`notice-${kind}`}
                aria-label={`${t(`kind_${kind}`)}: ${notice.text}`}
                onPress={() => notice.run(kind)}
                style={[styles.notice, { backgroundColor: palette.notice }]}
              >
                <AppText size={12} tone="onNotice" maxFontSizeMultiplier={1.35} style={styles.text}>
                  {notice.text}
                </AppText>
              </Tappable>
            ) : null}
            {below[kind]}
          </View>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { ...SEE_THROUGH, flexDirection: 'row', alignItems: 'flex-start', gap: 8 },
  column: { ...SEE_THROUGH, gap: 4 },
  notice: { minHeight: TOUCH, borderRadius: 12, padding: 4, justifyContent: 'center' },
  text: { textAlign: 'center' },
});

export default KindFilterBar;
