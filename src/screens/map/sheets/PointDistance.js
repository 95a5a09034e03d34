import AppText from '../../../components/common/AppText';
import { selectSheetFix } from '../../../state/selectors/sheet';
import { TYPE } from '../../../theme/metrics';
import { useDistanceWords } from '../useDistanceWords';

/** Apart from the sheet, so that a step of the rider's renders one line. */
const PointDistance = ({ point }) => (
  <AppText testID="point-distance" size={TYPE.lead}>
    {useDistanceWords(point, selectSheetFix).line}
  </AppText>
);

export default PointDistance;
