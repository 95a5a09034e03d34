import L from 'leaflet';
import { useLayoutEffect, useState } from 'react';
import { createPortal } from 'react-dom';

/** Holds React children at a place. They go in through a portal, so no text is ever read as HTML. */
const LeafletMarker = ({ map, id, lat, lng, size, label, testID, pressable = true, children }) => {
  const [element] = useState(() => document.createElement('div'));
  const [marker] = useState(() => {
    const icon = L.divIcon({ html: element, className: '', iconSize: [size, size] });
    const touchable = { interactive: pressable, keyboard: pressable, autoPanOnFocus: false };
    return L.marker([lat, lng], { icon, ...touchable, zIndexOffset: pressable ? 0 : 10000 });
  });

  useLayoutEffect(() => {
    const press = () => map.fire('markerpress', { id });
    const onKey = ({ originalEvent }) => ['Enter', ' '].includes(originalEvent.key) && press();
    marker.on({ click: press, keypress: onKey }).addTo(map);
    return () => marker.remove().off({ click: press, keypress: onKey });
  }, [map, marker, id]);

  useLayoutEffect(() => {
    if (!marker.getLatLng().equals([lat, lng])) marker.setLatLng([lat, lng]);
  }, [marker, lat, lng]);

  useLayoutEffect(() => {
    const icon = marker.getElement();
    icon.setAttribute('role', pressable ? 'button' : 'img');
    icon.setAttribute('aria-label', label);
    icon.setAttribute('data-testid', testID);
  }, [marker, label, testID, pressable]);

  return createPortal(children, element);
};

export default LeafletMarker;
