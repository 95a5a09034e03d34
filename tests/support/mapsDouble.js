import { Component, createContext, useContext, useState } from 'react';
import { Dimensions, Platform, View } from 'react-native';
import { RADIANS } from '../../src/domain/distance';
import { phone } from './phone';

const WELL_BEHAVED = {
  // iOS: an animated move to beyond the present view ends with no report.
  withholdsLongMoves: false,
  // iOS, until it has begun to draw: a jump is not reported either.
  withholdsJumps: false,
  // Every report comes twice.
  repeatsSettle: false,
  // A commanded move comes to rest this many zoom levels further out.
  zoomDrift: 0,
  // It also comes to rest this many points east of its centre.
  centreDrift: 0,
};

// The part of the map's height that lies inside the safe area.
const SAFE_HEIGHT = 0.89;

const quirks = { ...WELL_BEHAVED };

/** Call at the top of a test file. Gives the map's switches, which go off again after each test. */
export const withMapQuirks = () => {
  afterEach(() => {
    Object.assign(quirks, WELL_BEHAVED);
  });
  return quirks;
};

/** What a map shows when asked for a region: all of it, inside the safe area. */
const fitted = (region) => {
  const { width, height } = Dimensions.get('window');
  const shape = ((SAFE_HEIGHT * height) / width) * Math.cos(region.latitude * RADIANS);
  const longitudeDelta =
    Math.max(region.longitudeDelta, region.latitudeDelta / shape) * 2 ** quirks.zoomDrift;
  const longitude = region.longitude + (quirks.centreDrift * longitudeDelta) / width;
  return { ...region, longitude, longitudeDelta, latitudeDelta: longitudeDelta * shape };
};

const isBeyond = (view, { latitude, longitude }) =>
  Math.abs(latitude - view.latitude) > view.latitudeDelta ||
  Math.abs(longitude - view.longitude) > view.longitudeDelta;

const Returns = createContext(0);

/** Stands for react-native-maps. Like a real map, it reports where each move came to rest. */
export default class MapView extends Component {
  state = { returns: 0 };
  region = fitted(this.props.initialRegion);
  /** The duration of each commanded move. */
  durations = [];
  inWindow = true;

  componentDidMount() {
    phone.map = this;
    // The real one is ready some time after its ref is set.
    this.setState({}, () => this.props.onMapReady());
  }

  settle() {
    this.props.onRegionChangeComplete(this.region);
    if (quirks.repeatsSettle) this.props.onRegionChangeComplete({ ...this.region });
  }

  animateToRegion(region, duration) {
    this.durations.push(duration);
    if (!this.inWindow) return;
    const silent =
      duration === 0
        ? quirks.withholdsJumps
        : quirks.withholdsLongMoves && isBeyond(this.region, region);
    this.region = fitted(region);
    if (!silent) Promise.resolve().then(() => this.settle());
  }

  dragTo({ lat, lng }) {
    this.props.onPanDrag();
    this.region = { ...this.region, latitude: lat, longitude: lng };
    this.settle();
  }

  /** Android, under a covering screen: moves are lost until `returnToWindow`. */
  leaveWindow() {
    this.inWindow = false;
  }

  /** Android, uncovered: shapes go back to their first options, and the map is ready again. */
  returnToWindow() {
    this.inWindow = true;
    this.setState(
      ({ returns }) => ({ returns: returns + 1 }),
      () => this.props.onMapReady(),
    );
  }

  render() {
    if (phone.mapFault) throw phone.mapFault;
    return (
      <Returns value={this.state.returns}>
        <View>{this.props.children}</View>
      </Returns>
    );
  }
}

/** A shape's options as drawn: after a return, the first ones but for those that changed since. */
const useDrawnOptions = (options) => {
  const returns = useContext(Returns);
  const [first] = useState(options);
  const [last, setLast] = useState({ returns, options });
  if (last.returns !== returns) setLast({ returns, options });
  const changed = Object.entries(options).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(last.options[name]),
  );
  return { ...first, ...Object.fromEntries(changed) };
};

/**
 * On Android a marker shows a snapshot of its child, taken as it mounts and at each `redraw`.
 * `tracksViewChanges` takes none while the child keeps its size. `shown` is what the rider sees.
 */
export class Marker extends Component {
  snapshot = this.props.children;
  redraws = 0;

  redraw() {
    this.snapshot = this.props.children;
    this.redraws += 1;
  }

  get shown() {
    return Platform.OS === 'android' ? this.snapshot : this.props.children;
  }

  render() {
    if (this.props.role === 'button') phone.renderedMarkers.add(this.props.identifier);
    return <View {...this.props} />;
  }
}

export const Circle = (props) => <View testID="circle" {...useDrawnOptions(props)} />;

export const Polyline = (props) => <View testID="line" {...useDrawnOptions(props)} />;

export const UrlTile = (props) => <View testID="tiles" {...props} />;
