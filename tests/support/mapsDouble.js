import { Component, createContext, useContext, useState } from 'react';
import { Dimensions, Platform, View } from 'react-native';
import { RADIANS } from '../../src/domain/distance';
import { worldSize } from '../../src/domain/map/projection';
import { phone } from './phone';
import { InWindow } from './screensDouble';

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

/** Google's map shows a camera at its zoom. Apple's ignores the zoom. */
const regionOf = ({ center, zoom }) => {
  if (Platform.OS !== 'android') throw new Error("Apple's map takes no zoom.");
  const longitudeDelta = (360 * Dimensions.get('window').width) / worldSize(zoom);
  return { ...center, longitudeDelta, latitudeDelta: 0 };
};

const isBeyond = (view, { latitude, longitude }) =>
  Math.abs(latitude - view.latitude) > view.latitudeDelta ||
  Math.abs(longitude - view.longitude) > view.longitudeDelta;

const Returns = createContext(0);

/** Stands for react-native-maps. Like a real map, it reports where each move came to rest. */
export default class MapView extends Component {
  static contextType = InWindow;

  state = { returns: 0 };
  /** The duration of each commanded move. */
  durations = [];
  inWindow = true;
  isStacked = true;
  /** Google's own view gets its size some time after the map is ready. */
  hasSize = Platform.OS !== 'android';

  constructor(props) {
    super(props);
    const { initialRegion, initialCamera } = props;
    // Android reads both as numbers, and throws without them.
    if (initialCamera && [initialCamera.pitch, initialCamera.heading].includes(undefined))
      throw new Error('NoSuchKeyException');
    this.region = fitted(initialCamera ? regionOf(initialCamera) : this.toFit(initialRegion));
  }

  componentDidMount() {
    if (phone.map !== this) phone.mapsMade += 1;
    phone.map = this;
    // The real one is ready some time after its ref is set.
    this.setState({}, () => {
      this.props.onMapReady();
      this.hasSize = true;
    });
  }

  componentDidUpdate() {
    if (this.isStacked === this.context) return;
    this.isStacked = this.context;
    if (this.isStacked) this.returnToWindow();
    else this.leaveWindow();
  }

  toFit(region) {
    if (!this.hasSize) throw new Error("Error using newLatLngBounds: Map size can't be 0.");
    return region;
  }

  settle() {
    this.props.onRegionChangeComplete(this.region);
    if (quirks.repeatsSettle) this.props.onRegionChangeComplete({ ...this.region });
  }

  animateToRegion(region, duration = 500) {
    this.moveTo(this.toFit(region), duration);
  }

  animateCamera(camera, options) {
    this.moveTo(regionOf(camera), options?.duration || 500);
  }

  setCamera(camera) {
    this.moveTo(regionOf(camera), 0);
  }

  moveTo(region, duration) {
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

  /** Android, under an opaque screen: moves are lost until `returnToWindow`. */
  leaveWindow() {
    this.inWindow = false;
  }

  /** Android, uncovered: a new map is made beside the last, with the shapes' first options. */
  returnToWindow() {
    phone.mapsMade += 1;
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
