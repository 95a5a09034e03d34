import { Children, createContext } from 'react';
import { Platform } from 'react-native';

const screens = jest.requireActual('react-native-screens');

const SEE_THROUGH = ['transparentModal', 'containedTransparentModal', 'formSheet'];

/** Whether the stack's first screen is in the window. */
export const InWindow = createContext(true);

/** Android takes a screen out of the window while any screen above it is opaque. */
const ScreenStack = (props) => {
  const [, ...above] = Children.toArray(props.children);
  const isKept = above.every((scene) =>
    SEE_THROUGH.includes(scene.props.descriptor.options.presentation),
  );
  return (
    <InWindow value={isKept || Platform.OS !== 'android'}>
      <screens.ScreenStack {...props} />
    </InWindow>
  );
};

export const screensDouble = { ...screens, ScreenStack };
