import PointRow from '../../components/common/PointRow';
import { distanceText } from '../../components/common/pointText';
import { t } from '../../i18n';
import { usePointLook } from '../shared/usePointLook';

const BeyondRow = ({ point, onShow }) => (
  <PointRow
    testID={`beyond-${point.kind}`}
    point={point}
    look={usePointLook(point)}
    distance={distanceText(point.distanceM)}
    hint={t('map')}
    onPress={() => onShow(point)}
  />
);

export default BeyondRow;
