import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import { t } from '../../i18n';
import { useResult } from '../../state/hooks';
import { after } from '../../utils/timing';

// A failure is not announced as "0 found": its toast or banner speaks for it.
const announcement = ({ searching, status, points }) =>
  searching || (status !== 'ok' && points.length === 0)
    ? ''
    : t('announce', { count: points.length });

const ResultAnnouncer = () => {
  const text = useResult(announcement);
  const requestedAt = useResult(({ query }) => query.requestedAt);
  // A search can look finished for a moment, until its feeds are found to be stale.
  useEffect(
    () => (text ? after(0, () => AccessibilityInfo.announceForAccessibility(text)) : undefined),
    [text, requestedAt],
  );

  // A browser announces only what changes in a live region.
  return Platform.OS === 'web' ? (
    <View role="status" style={styles.unseen}>
      <AppText key={requestedAt}>{text}</AppText>
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden' },
});

export default ResultAnnouncer;
