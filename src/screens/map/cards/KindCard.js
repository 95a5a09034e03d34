import { useSelectParts } from '../../../state/hooks';
import { selectCards } from '../../../state/selectors/rider';
import CardFrame from './CardFrame';
import NearestRide from './NearestRide';
import NoNearestRide from './NoNearestRide';

const KindCard = ({ kind, width, height }) => {
  // Each ranking makes its points anew, and this one is often the same as before.
  const point = useSelectParts((state) => selectCards(state)[kind]);
  return point ? (
    <CardFrame style={{ width, height }}>
      <NearestRide point={point} />
    </CardFrame>
  ) : (
    <NoNearestRide kind={kind} width={width} height={height} />
  );
};

export default KindCard;
