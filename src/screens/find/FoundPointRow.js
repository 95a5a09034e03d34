import PointRow from '../../components/common/PointRow';
import { distanceText } from '../../components/common/pointText';
import { roundedMetresBetween } from '../../domain/distance';
import { looksGrey, minutesToShow } from '../../domain/freshness';
import { isUsable } from '../../domain/mobilityPoint';
import { pickPoint } from '../../state/acts/finding';
import { useAct, useSelectParts } from '../../state/hooks';
import { selectOffline } from '../../state/selectors/basics';
import { selectFindOrigin, selectFindableFeeds } from '../../state/selectors/find';
import { ageText } from '../shared/resultText';
import { usePointLook } from '../shared/usePointLook';

/** A recent place whose feed is not loaded has no count, and so no age. */
const selectFigures = (state, point, feedKey) => {
  const feed = selectFindableFeeds(state).find(({ key }) => key === feedKey);
  return {
    grey: !feed || selectOffline(state) || looksGrey(feed),
    minutes: feed ? minutesToShow([feed]) : null,
    metres: roundedMetresBetween(selectFindOrigin(state), point),
  };
};

const FoundPointRow = ({ point, feedKey, onArrive }) => {
  const act = useAct();
  const look = usePointLook(point);
  const { grey, minutes, metres } = useSelectParts((state) => selectFigures(state, point, feedKey));
  const pick = () => {
    onArrive();
    act(pickPoint, point);
  };
  return (
    <PointRow
      testID={`found-${point.id}`}
      point={{ ...point, usable: isUsable(point, look.minimum) }}
      look={{ ...look, grey }}
      distance={distanceText(metres)}
      hint={minutes === null ? null : ageText(minutes)}
      onPress={pick}
    />
  );
};

export default FoundPointRow;
