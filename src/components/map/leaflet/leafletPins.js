// Pins React's own elements to places on the map, so that no text is ever read as HTML.
import L from 'leaflet';

const places = new WeakMap();

const moveTo = (element, point) => L.DomUtil.setPosition(element, point.round());

/** The props for an element of the marker pane that is `size` square and centred on `place`. */
export const pinnedAt = (map, place, size) => ({
  className: 'vehicle-pin leaflet-zoom-animated',
  style: { width: size, height: size, top: -size / 2, left: -size / 2 },
  ref: (element) => {
    if (!element) return;
    places.set(element, place);
    moveTo(element, map.latLngToLayerPoint(place));
  },
});

/** Keeps the pinned elements at their places as the map zooms. A pan moves the whole pane. */
export const holdPins = (map) => {
  const pane = map.getPane('markerPane');
  const moveAll = (pointOf) => {
    for (const element of pane.children) moveTo(element, pointOf(places.get(element)));
  };
  map.on('zoom viewreset', () => moveAll((place) => map.latLngToLayerPoint(place)));
  map.on('zoomanim', ({ center, zoom }) => {
    const middle = map.containerPointToLayerPoint(map.getSize().divideBy(2));
    const origin = map.project(center, zoom).subtract(middle);
    moveAll((place) => map.project(place, zoom).subtract(origin));
  });
  L.DomEvent.on(pane, 'dblclick', L.DomEvent.stopPropagation);
};
