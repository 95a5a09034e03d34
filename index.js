import { registerRootComponent } from 'expo';
import { LogBox, Platform } from 'react-native';

// gesture-handler still calls it, which StrictMode reports in a development build.
LogBox.ignoreLogs(['findNodeHandle is deprecated in StrictMode']);

const register = () => registerRootComponent(require('./App').default);

// react-native-web throws and catches an error as it loads. Under the bundle's top level, that makes
// Chromium parse the whole bundle again for the stack trace.
if (Platform.OS === 'web') queueMicrotask(register);
else register();
