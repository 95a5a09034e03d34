import PointRow from '../../../components/common/PointRow';
import { openSheet } from '../../../state/acts/picking';
import { useAct } from '../../../state/hooks';
import { selectSheetFix } from '../../../state/selectors/sheet';
import { usePointLook } from '../../shared/usePointLook';
import { useDistanceWords } from '../useDistanceWords';

const ChoiceRow = ({ point, sheet }) => {
  const act = useAct();
  const look = usePointLook(point);
  const { distance, note } = useDistanceWords(point, selectSheetFix);
  return (
    <PointRow
      testID={`choice-${point.id}`}
      point={point}
      look={look}
      distance={distance}
      hint={note}
      onPress={() => act(openSheet, { type: 'point', point, back: sheet })}
    />
  );
};

export default ChoiceRow;
