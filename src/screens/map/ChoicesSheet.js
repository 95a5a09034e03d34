import AppText from '../../components/common/AppText';
import PointRow from '../../components/common/PointRow';
import SlideUpSheet from '../../components/common/SlideUpSheet';
import { LIST_ROW_LIMIT } from '../../domain/ranking';
import { t } from '../../i18n';
import { useActions, useModel } from '../../state/AppModelProvider';
import { useProviders } from '../../state/useProviders';

/** The points of a cluster that no zoom can part. */
const ChoicesSheet = ({ ids }) => {
  const members = new Set(ids);
  const points = useModel((state) => state.shownPoints).filter(({ id }) => members.has(id));
  const providers = useProviders();
  const { closeSheet, showPoint } = useActions();
  const header = (
    <AppText size={18} bold role="heading">
      {t('choices_title', { count: points.length })}
    </AppText>
  );
  return (
    <SlideUpSheet testID="choices-sheet" header={header} onClose={closeSheet}>
      {points.slice(0, LIST_ROW_LIMIT).map((point) => (
        <PointRow
          key={point.id}
          testID={`choice-${point.id}`}
          point={point}
          provider={providers.get(point.providerId)}
          onPress={showPoint}
        />
      ))}
    </SlideUpSheet>
  );
};

export default ChoicesSheet;
