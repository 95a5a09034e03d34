import { worldSize } from '../../../domain/map/projection';

const BAND = 0.1;

export const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

export const toPlace = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });

/**
 * Apple's map fits a region inside its safe area, so one of the map's own height would come
 * back zoomed out. This one is a thin band, and its width alone decides the zoom.
 */
export const toRegion = ({ centre, zoom }, { width }) => {
  const longitudeDelta = (360 * width) / worldSize(zoom);
  return { ...toCoordinate(centre), longitudeDelta, latitudeDelta: longitudeDelta * BAND };
};

export const toView = (region, { width, height }) => ({
  centre: toPlace(region),
  zoom: Math.log2((360 * width) / (worldSize(0) * region.longitudeDelta)),
  width,
  height,
});
