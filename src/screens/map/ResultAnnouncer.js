import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import AppText from '../../components/common/AppText';
import { t } from '../../i18n';
import { useModel } from '../../state/AppModelProvider';

// A failure is not announced as "0 found": its toast or banner speaks for it.
const announcement = ({ result: { searching, status, points } }) =>
  searching || (status !== 'ok' && points.length === 0)
    ? ''
    : t('announce', { count: points.length });

const ResultAnnouncer = () => {
  const text = useModel(announcement);
  const searchCount = useModel((state) => state.searchCount);
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text, searchCount]);

  // A browser announces only what changes in a live region.
  return Platform.OS === 'web' ? (
    <View role="status" style={styles.unseen}>
      <AppText key={searchCount}>{text}</AppText>
    </View>
  ) : null;
};

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, overflow: 'hidden' },
});

export default ResultAnnouncer;
