import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { Surface } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../i18n';
import { CORNER, EDGE, SPACE } from '../../theme/metrics';
import { usePalette } from '../../theme/palette';
import { after } from '../../utils/timing';
import { moveFocusTo, watchEscape } from './dialogFocus';
import RoundButton from './RoundButton';
import { SLIDE_MS, useSheetDrag } from './useSheetDrag';

const BUTTON_ROOM = 56;

/**
 * A dialog named `label`, with no scrim, so that the map behind it stays live to a finger. It is
 * dragged by its handle and header alone, so its body can scroll. `footer` never scrolls away.
 */
const SlideUpSheet = ({
  label,
  header,
  headerAction,
  footer,
  children,
  maxHeight,
  bodyHeight,
  onBack,
  onClose,
  testID,
}) => {
  const palette = usePalette();
  const { bottom } = useSafeAreaInsets();
  const { drag, slide } = useSheetDrag(onClose);

  const dialog = useRef(null);
  const title = useRef(null);
  const onEscape = onBack ?? onClose;
  const escape = useEffectEvent(() => onEscape());
  useEffect(() => watchEscape(dialog.current, () => escape()), []);
  // A screen reader is sent only to what has come to rest.
  useEffect(() => after(SLIDE_MS, () => moveFocusTo(title.current)), [label]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <Animated.View style={slide}>
        <Surface elevation={0} style={[styles.sheet, { backgroundColor: palette.card }]}>
          <View
            ref={dialog}
            testID={testID}
            role="dialog"
            aria-modal
            aria-label={label}
            onAccessibilityEscape={onEscape}
            style={{ maxHeight, paddingBottom: bottom + (footer ? EDGE : 0) }}
          >
            <GestureDetector gesture={drag}>
              <View testID="sheet-header" collapsable={false}>
                <View style={[styles.handle, { backgroundColor: palette.hairline }]} />
                <View
                  ref={title}
                  testID="sheet-title"
                  accessible
                  {...(Platform.OS === 'web' && { tabIndex: -1 })}
                  style={[styles.header, onBack ? styles.afterBack : null]}
                >
                  {header}
                </View>
              </View>
            </GestureDetector>
            {onBack ? (
              <RoundButton
                flat
                testID="sheet-back"
                icon="arrow-back"
                tone="secondary"
                label={t('back')}
                onPress={onBack}
                style={[styles.corner, styles.left]}
              />
            ) : null}
            <View style={[styles.corner, styles.right]}>
              {headerAction}
              <RoundButton
                flat
                icon="close"
                tone="secondary"
                label={t('close')}
                onPress={onClose}
              />
            </View>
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
    ...Platform.select({ web: { outlineStyle: 'none' } }),
  },
  afterBack: { paddingLeft: BUTTON_ROOM },
  corner: { position: 'absolute', top: SPACE.roomy },
  left: { left: SPACE.tight },
  right: { right: SPACE.tight, flexDirection: 'row', alignItems: 'center' },
  body: { flexGrow: 0, flexShrink: 1 },
  footer: { paddingHorizontal: EDGE, paddingTop: SPACE.cosy, gap: SPACE.snug },
});

export default SlideUpSheet;
