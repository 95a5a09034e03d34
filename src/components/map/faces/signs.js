import RiderDot, { RIDER_DOT_SIZE } from './RiderDot';
import RiderHalo, { RIDER_HALO_SIZE } from './RiderHalo';
import SpotCross, { SPOT_SIZE } from './SpotCross';

const HALO = { id: 'rider-halo', Face: RiderHalo, size: RIDER_HALO_SIZE, layer: 'under' };
const SPOT = { id: 'searched-spot', role: 'img', Face: SpotCross, size: SPOT_SIZE, layer: 'under' };
const DOT = { id: 'rider', role: 'img', Face: RiderDot, size: RIDER_DOT_SIZE, layer: 'over' };

const signAt = (sign, { lat, lng }, label) => ({ ...sign, lat, lng, label });

/**
 * What stands on the map besides the markers, and takes no tap from them. A sign is
 * `{ id, lat, lng, role, label, Face, size, layer }`, and its layer is 'under' or 'over' the markers.
 */
export const signsOf = ({ rider, spot }) => [
  ...(spot ? [signAt(SPOT, spot, spot.label)] : []),
  ...(rider ? [signAt(HALO, rider), signAt(DOT, rider, rider.label)] : []),
];
