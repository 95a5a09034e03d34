import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import LeafletMap from './LeafletMap';

/**
 * Leaflet in Android's web view. The system may kill its renderer, as when an operator's app is in
 * front. That web view is then dead for good, so a new one opens where the rider left the map.
 */
const WebViewMap = ({ camera, onViewSettled, ...props }) => {
  const { fontScale } = useWindowDimensions();
  const settled = useRef(null);
  const [{ deaths, left }, setLife] = useState({ deaths: 0, left: null });

  const remember = (view) => {
    settled.current = { id: camera.id, centre: view.centre, zoom: view.zoom, animate: false };
    onViewSettled(view);
  };
  const onRenderProcessGone = () => setLife({ deaths: deaths + 1, left: settled.current });

  return (
    <LeafletMap
      key={deaths}
      {...props}
      textZoom={fontScale}
      dom={{ style: styles.webView, scrollEnabled: false, onRenderProcessGone }}
      camera={left?.id === camera.id ? left : camera}
      onViewSettled={remember}
    />
  );
};

const styles = StyleSheet.create({ webView: { flex: 1 } });

export default WebViewMap;
