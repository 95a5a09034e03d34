import L from 'leaflet';
import { useEffectEvent, useLayoutEffect, useRef } from 'react';

/**
 * Holds React children at a place, so no text is ever read as HTML. Leaflet takes the inner element
 * and React keeps the outer; a portal would add React's whole set of listeners to each marker.
 */
const LeafletMarker = ({ map, id, lat, lng, size, label, testID, pressable = true, children }) => {
  const content = useRef(null);
  const marker = useRef(null);

  const create = useEffectEvent(() =>
    L.marker([lat, lng], {
      icon: L.divIcon({ html: content.current, className: '', iconSize: [size, size] }),
      interactive: pressable,
      keyboard: pressable,
      autoPanOnFocus: false,
      // The shadows' pane lies between the shapes and the markers.
      pane: pressable ? 'markerPane' : 'shadowPane',
    }),
  );

  useLayoutEffect(() => {
    const press = () => map.fire('markerpress', { id });
    const onKey = ({ originalEvent }) => ['Enter', ' '].includes(originalEvent.key) && press();
    const made = create().on({ click: press, keypress: onKey }).addTo(map);
    marker.current = made;
    return () => made.remove();
  }, [map, id]);

  useLayoutEffect(() => {
    if (!marker.current.getLatLng().equals([lat, lng])) marker.current.setLatLng([lat, lng]);
  }, [lat, lng]);

  useLayoutEffect(() => {
    const icon = marker.current.getElement();
    icon.setAttribute('role', pressable ? 'button' : 'img');
    icon.setAttribute('aria-label', label);
    icon.setAttribute('data-testid', testID);
  }, [map, id, label, testID, pressable]);

  return (
    <div hidden>
      <div ref={content}>{children}</div>
    </div>
  );
};

export default LeafletMarker;
