const WITHIN_MS = 350;
const WITHIN_POINTS = 32;

// The latest touch. `echoOf` is what the touch before it pressed, if the two make a double tap.
let touch = { at: -Infinity };

/** Hears every touch from the root of the app, and claims none. */
export const noteTouch = ({ nativeEvent: { pageX: x, pageY: y, timestamp: at } }) => {
  const near = at - touch.at < WITHIN_MS && Math.hypot(x - touch.x, y - touch.y) < WITHIN_POINTS;
  touch = { x, y, at, echoOf: near ? touch.pressed : undefined };
  return false;
};

/**
 * Whether a press of `target` may act. If the first half of a double tap pressed something else at
 * that spot, the target has only just appeared there, and the rider never aimed at it.
 */
export const mayPress = (target) => {
  const pressed = touch.echoOf ?? target;
  touch = { ...touch, pressed, echoOf: undefined };
  return pressed === target;
};
