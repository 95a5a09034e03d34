import { memo } from 'react';
import PointRow from '../../components/common/PointRow';
import { distanceText } from '../../components/common/pointText';
import { useApp } from '../../state/AppStateProvider';
import { describeHandOff } from '../shared/handOffText';

const RideRow = ({ point, provider, grey, onShow }) => {
  const { handOff } = useApp();
  const { hint, disabled } = describeHandOff(provider);
  return (
    <PointRow
      testID={`row-${point.id}`}
      {...{ point, provider, grey, hint, disabled, onShow }}
      distance={distanceText(point.distanceM)}
      onPress={() => handOff.open(provider)}
    />
  );
};

export default memo(RideRow);
