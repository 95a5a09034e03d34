import { memo } from 'react';
import PointRow from '../../../components/common/PointRow';
import { useApp } from '../../../state/AppStateProvider';
import { usePointLook } from '../../shared/usePointLook';
import { useDistanceWords } from '../useDistanceWords';

const ChoiceRow = ({ point, sheet }) => {
  const { map } = useApp();
  const { distance, note } = useDistanceWords(point);
  return (
    <PointRow
      testID={`choice-${point.id}`}
      point={point}
      {...usePointLook()(point)}
      distance={distance}
      hint={note}
      onPress={() => map.openSheet({ type: 'point', point, pile: [], back: sheet })}
    />
  );
};

export default memo(ChoiceRow);
