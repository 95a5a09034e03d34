import LeafletMap from './LeafletMap';
import NativeMap from './NativeMap';

const WEB_VIEW = { style: { flex: 1 }, scrollEnabled: false };

// react-native-maps crashes on Android without a Google key.
const MapSurface = ({ hasAndroidMapKey, ...props }) =>
  hasAndroidMapKey ? <NativeMap {...props} /> : <LeafletMap dom={WEB_VIEW} {...props} />;

export default MapSurface;
