import { Component } from 'react';
import { View } from 'react-native';
import { phone } from './phone';

/** Stands for react-native-maps. Like a real map, it reports where each move came to rest. */
export default class MapView extends Component {
  region = this.props.initialRegion;

  componentDidMount() {
    phone.map = this;
    this.props.onMapReady();
  }

  animateToRegion(region) {
    this.region = region;
    Promise.resolve().then(() => this.props.onRegionChangeComplete(this.region));
  }

  dragTo({ lat, lng }) {
    this.props.onPanDrag();
    this.region = { ...this.region, latitude: lat, longitude: lng };
    this.props.onRegionChangeComplete(this.region);
  }

  render() {
    if (phone.mapFault) throw phone.mapFault;
    return <View>{this.props.children}</View>;
  }
}

export const Marker = (props) => {
  if (props.testID !== 'rider') phone.renderedMarkers.add(props.identifier);
  return <View {...props} />;
};

export const Circle = (props) => <View testID="circle" {...props} />;

export const UrlTile = (props) => <View testID="tiles" {...props} />;
