import { Platform } from 'react-native';
import { toCoordinate, toRegion } from './nativeRegion';

const GLIDE_MS = 300;

const toCamera = ({ centre, zoom }) => ({
  center: toCoordinate(centre),
  zoom,
  pitch: 0,
  heading: 0,
});

// Fitting a region crashes Google's map until its own view has a size.
const BY_CAMERA = {
  openAt: (view) => ({ initialCamera: toCamera(view) }),
  glide: (map, view) => map.animateCamera(toCamera(view), { duration: GLIDE_MS }),
  // `animateCamera` takes a duration of 0 for 500.
  jump: (map, view) => map.setCamera(toCamera(view)),
};

// Apple's map ignores a camera's zoom.
const BY_REGION = {
  openAt: (view, size) => ({ initialRegion: toRegion(view, size) }),
  glide: (map, view, size) => map.animateToRegion(toRegion(view, size), GLIDE_MS),
  // Any other duration animates.
  jump: (map, view, size) => map.animateToRegion(toRegion(view, size), 0),
};

/** How this phone's MapView, of `size`, is brought to a `{ centre, zoom }`. */
export const STEERING = Platform.OS === 'android' ? BY_CAMERA : BY_REGION;
