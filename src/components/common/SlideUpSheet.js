import { Platform, ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { Surface } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { CORNER, EDGE, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import RoundButton from './RoundButton';
import { useSheetDrag } from './useSheetDrag';

const MOST_OF_SCREEN = 0.68;
const BUTTON_ROOM = 56;

/**
 * A sheet with no scrim, so that the map behind it stays live. It is dragged by its handle and
 * header alone, so its body can scroll. `footer` never scrolls away.
 */
const SlideUpSheet = ({ header, footer, children, bodyHeight, onBack, onClose, testID }) => {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const maxHeight = Math.round(useWindowDimensions().height * MOST_OF_SCREEN);
  const { drag, slide } = useSheetDrag(onClose);
  const corner = (side, props) => (
    <RoundButton
      flat
      tone="secondary"
      style={[styles.corner, { [side]: SPACE.tight }]}
      {...props}
    />
  );

  return (
    <GestureHandlerRootView style={styles.root}>
      <Animated.View testID={testID} style={slide}>
        <Surface elevation={0} style={[styles.sheet, { backgroundColor: palette.card }]}>
          <View style={{ maxHeight, paddingBottom: bottom + (footer ? EDGE : 0) }}>
            <GestureDetector gesture={drag}>
              <View testID="sheet-header" collapsable={false}>
                <View style={[styles.handle, { backgroundColor: palette.hairline }]} />
                <View style={[styles.header, onBack ? styles.afterBack : null]}>{header}</View>
              </View>
            </GestureDetector>
            {onBack
              ? corner('left', {
                  testID: 'sheet-back',
                  icon: 'arrow-back',
                  label: t('back'),
                  onPress: onBack,
                })
              : null}
            {corner('right', { icon: 'close', label: t('close'), onPress: onClose })}
            <ScrollView
              testID="sheet-body"
              persistentScrollbar
              alwaysBounceVertical={false}
              style={[styles.body, { maxHeight: bodyHeight }]}
            >
              {children}
            </ScrollView>
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </View>
        </Surface>
      </Animated.View>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({
  root: { flexGrow: 0 },
  sheet: {
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
    boxShadow: '0 -2px 16px rgba(0, 0, 0, 0.16)',
    ...Platform.select({ web: { userSelect: 'none' } }),
  },
  handle: {
    width: 40,
    height: 4,
    borderRadius: CORNER.pill,
    alignSelf: 'center',
    marginTop: SPACE.snug,
  },
  header: {
    minHeight: BUTTON_ROOM,
    justifyContent: 'center',
    paddingLeft: EDGE,
    paddingRight: BUTTON_ROOM,
    paddingVertical: SPACE.tight,
  },
  afterBack: { paddingLeft: BUTTON_ROOM },
  corner: { position: 'absolute', top: SPACE.roomy },
  body: { flexGrow: 0, flexShrink: 1 },
  footer: { paddingHorizontal: EDGE, paddingTop: SPACE.cosy, gap: SPACE.snug },
});

export default SlideUpSheet;
