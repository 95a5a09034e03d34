import LinkRow from '../../../components/common/LinkRow';
import { contentsText, dotted } from '../../../components/common/pointText';
import { t } from '../../../i18n';
import { showChoices } from '../../../state/acts/picking';
import { useAct, useResult, useSelect } from '../../../state/hooks';
import { selectUnderSelected } from '../../../state/selectors/map';

/** Leads to what else lies under the point's marker. Its figure is the marker's "+N". */
const MoreNearby = ({ point, sheet }) => {
  const act = useAct();
  const others = useSelect(selectUnderSelected);
  const minimums = useResult(({ query }) => query.filters.minimums);
  if (others.length === 0) return null;

  const usable = others.filter((other) => other.usable);
  const alike = usable.filter(({ kind }) => kind === point.kind);
  const unusable = others.length - usable.length;
  const detail = dotted(
    contentsText(
      usable.filter(({ kind }) => kind !== point.kind),
      minimums,
    ),
    unusable > 0 && t('unusable_count', { count: unusable }),
  );
  return (
    <LinkRow
      testID="more-here"
      label={alike.length > 0 ? t(`more_${point.kind}`, { count: alike.length }) : t('also_nearby')}
      detail={detail}
      onPress={() => act(showChoices, [point, ...others], sheet)}
    />
  );
};

export default MoreNearby;
