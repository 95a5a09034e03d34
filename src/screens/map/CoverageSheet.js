import { localName, t } from '../../i18n';
import { useActions, useModel } from '../../state/AppModelProvider';
import { offeredRegions } from '../../state/trips';
import OfferSheet from './OfferSheet';

const CoverageSheet = ({ kind, travelling }) => {
  const nearest = useModel(
    ({ config, result }) => offeredRegions(config, kind, result.query.centre)[0],
  );
  const { goToCoverage, goToSeoul } = useActions();
  const title = t(`kind_${kind}`);
  if (!nearest && kind !== 'car') return <OfferSheet title={title} text={t('coverage_none')} />;

  const region = nearest ? localName(nearest) : t('seoul');
  const onPress = nearest ? () => goToCoverage(kind) : goToSeoul;
  const button = { label: t('go_to', { region }), busy: travelling, disabled: travelling, onPress };
  return <OfferSheet title={title} text={t('coverage_offer', { region })} button={button} />;
};

export default CoverageSheet;
