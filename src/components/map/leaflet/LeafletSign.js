import { pinnedAt } from './leafletPins';

const LeafletSign = ({ map, sign: { id, lat, lng, role, label, layer, size, Face }, scheme }) => (
  <div
    role={role}
    aria-label={label}
    data-testid={id}
    data-layer={layer}
    {...pinnedAt(map, { lat, lng }, size)}
  >
    <Face scheme={scheme} />
  </div>
);

export default LeafletSign;
