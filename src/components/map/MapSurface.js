/**
 * The map, on every platform. Its props are plain data, since on Android they may cross into a web
 * view. A place is { lat, lng }.
 *
 * scheme   'light' or 'dark'
 * tileUrl  from `tileUrlFor`, or null
 * camera   { id, centre, zoom, animate }: one move for each id
 * ring     { centre, radiusM }
 * rider    null, or { lat, lng, haloM, label }
 * spot     null, or { lat, lng, label }: a searched spot that is not the rider's
 * line     null, or { from, to }
 * markers  [{ id, lat, lng, label, testID, face }], each drawn again only when its contents differ
 *
 * It calls onTouch(), onPressMap(), onPressMarker(id) and onViewSettled({ centre, zoom, width,
 * height }). A native map may repeat the last of these, or leave it out after a commanded move.
 */
export { default } from './leaflet/LeafletMap';
