import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export const SLIDE_MS = 160;

const ENTRY_OFFSET = 48;
const SLIDE = { duration: SLIDE_MS };
const DRAG_SLOP = 8;
const CLOSING_DRAG = 72;
const CLOSING_SPEED = 800;

/** Slides a sheet in. A long or quick `drag` down closes it, and a short one lets it spring back. */
export const useSheetDrag = (onClose) => {
  const offset = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offset.set(withTiming(0, SLIDE)), [offset]);

  const drag = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(DRAG_SLOP)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, finished) => {
      const closes = finished && (translationY > CLOSING_DRAG || velocityY > CLOSING_SPEED);
      if (closes) scheduleOnRN(onClose);
      else offset.set(withTiming(0, SLIDE));
    });

  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return { drag, slide };
};
