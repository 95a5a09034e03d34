import NativeMap from './native/NativeMap';
import WebViewMap from './leaflet/WebViewMap';

// react-native-maps crashes on Android without a Google key.
const MapSurface = ({ hasAndroidMapKey, ...props }) =>
  hasAndroidMapKey ? <NativeMap {...props} /> : <WebViewMap {...props} />;

export default MapSurface;
