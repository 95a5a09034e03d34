import { createSelectorCreator, lruMemoize } from 'reselect';
import { shallow } from 'zustand/shallow';

// Only the latest value is kept, since an old one can hold thousands of points.
const remembering = (resultEqualityCheck) =>
  createSelectorCreator({
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck },
    argsMemoize: lruMemoize,
  });

const haveSameItems = (a, b) =>
  shallow(Object.keys(a), Object.keys(b)) && Object.keys(a).every((key) => shallow(a[key], b[key]));

/** `derive([inputs], work)` is a selector that works again only when an input has changed. */
export const derive = remembering();

/** The same, and a new value with the same fields is dropped, so that nothing after it works again. */
export const deriveFlat = remembering(shallow);

/** The same again, for a list or table whose items each have the same fields as before. */
export const deriveItems = remembering(haveSameItems);
