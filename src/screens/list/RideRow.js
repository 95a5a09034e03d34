import PointRow from '../../components/common/PointRow';
import { distanceText } from '../../components/common/pointText';
import { openOperator } from '../../state/acts/handingOff';
import { useAct } from '../../state/hooks';
import { describeHandOff } from '../shared/handOffText';
import { usePointLook } from '../shared/usePointLook';

const RideRow = ({ point, onShow }) => {
  const act = useAct();
  const look = usePointLook(point);
  // A late config can drop the operator a moment before the list drops its rows.
  if (!look.provider) return null;
  const { hint, disabled } = describeHandOff(look.provider);
  return (
    <PointRow
      testID={`row-${point.id}`}
      point={point}
      look={look}
      distance={distanceText(point.distanceM)}
      hint={hint}
      disabled={disabled}
      onPress={() => act(openOperator, look.provider)}
      onShow={() => onShow(point)}
    />
  );
};

export default RideRow;
