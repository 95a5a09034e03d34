import { useEffect, useMemo, useState } from 'react';
import {
  Animated,
  PanResponder,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from 'react-native';
import { Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { EDGE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import RoundButton from './RoundButton';

const CLOSING_DRAG = 72;
const useNativeDriver = Platform.OS !== 'web';

const slideHome = (offset) =>
  Animated.timing(offset, { toValue: 0, duration: 160, useNativeDriver }).start();

/** A sheet with no scrim, so that the map behind it stays live. `footer` never scrolls away. */
const SlideUpSheet = ({ header, footer, children, onClose, testID }) => {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const maxHeight = Math.round(useWindowDimensions().height * 0.36);
  const [offset] = useState(() => new Animated.Value(48));
  const [scrolls, setScrolls] = useState(false);
  useEffect(() => slideHome(offset), [offset]);

  const drag = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onMoveShouldSetPanResponder: (_, { dy }) => dy > 8,
        onPanResponderMove: (_, { dy }) => offset.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_, { dy, vy }) =>
          dy > CLOSING_DRAG || (dy > 16 && vy > 0.8) ? onClose() : slideHome(offset),
        onPanResponderTerminate: () => slideHome(offset),
        onShouldBlockNativeResponder: () => false,
      }).panHandlers,
    [offset, onClose],
  );

  return (
    <Animated.View testID={testID} style={{ transform: [{ translateY: offset }] }} {...drag}>
      <Surface
        elevation={0}
        style={[styles.sheet, { backgroundColor: palette.card, paddingBottom: bottom + EDGE }]}
      >
        <View style={[styles.handle, { backgroundColor: palette.hairline }]} />
        <View style={styles.header}>
          <View style={styles.title}>{header}</View>
          <RoundButton flat icon="close" tone="secondary" label={t('close')} onPress={onClose} />
        </View>
        <ScrollView
          style={{ maxHeight }}
          scrollEnabled={scrolls}
          onContentSizeChange={(_, height) => setScrolls(height > maxHeight)}
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Surface>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    boxShadow: '0 -2px 16px rgba(0, 0, 0, 0.16)',
    ...Platform.select({ web: { touchAction: 'none', userSelect: 'none' } }),
  },
  handle: { width: 40, height: 4, borderRadius: 2, alignSelf: 'center', marginTop: 12 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: EDGE,
    paddingRight: 4,
    paddingVertical: 8,
  },
  title: { flex: 1 },
  footer: { paddingHorizontal: EDGE, paddingTop: 16, gap: 8 },
});

export default SlideUpSheet;
