import { placeAtOffset, worldSize } from '../../domain/projection';

export const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

export const toRegion = (camera, { width, height }) => ({
  ...toCoordinate(camera.centre),
  latitudeDelta:
    placeAtOffset(camera, { x: 0, y: -height / 2 }).lat -
    placeAtOffset(camera, { x: 0, y: height / 2 }).lat,
  longitudeDelta: (360 * width) / worldSize(camera.zoom),
});

export const toView = ({ latitude, longitude, longitudeDelta }, { width, height }) => ({
  centre: { lat: latitude, lng: longitude },
  zoom: Math.log2((360 * width) / (worldSize(0) * longitudeDelta)),
  width,
  height,
});
