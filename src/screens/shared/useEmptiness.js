import { useNavigation } from '@react-navigation/native';
import { radiusText } from '../../components/common/pointText';
import { isInKorea } from '../../domain/korea';
import { t } from '../../i18n';
import { clearFiltersOf } from '../../state/acts/filtering';
import { setRadius } from '../../state/acts/searching';
import { goToCity } from '../../state/acts/travelling';
import { useAct, useResult, useSelect } from '../../state/hooks';
import { selectEmptiness } from '../../state/selectors/gaps';
import { useCityOffer } from './useCityOffer';

/**
 * What to say about an empty search, as `{ reason, text, actions }`, or null. The actions are
 * PillButton's props. `onLanding` is called when one of them has reached another city.
 */
export const useEmptiness = (onLanding) => {
  const act = useAct();
  const navigation = useNavigation();
  const emptiness = useSelect(selectEmptiness);
  const kinds = useResult(({ query }) => query.kinds);
  const abroad = useResult(({ query }) => !isInKorea(query.centre));
  const widerRadiusM = useResult((result) => result.widerRadiusM);
  const offer = useCityOffer(kinds);
  if (!emptiness) return null;
  const { reason, count } = emptiness;

  if (reason === 'uncovered') {
    const go = offer && { ...offer.button, onPress: () => act(goToCity, offer.city, onLanding) };
    const choose = {
      label: t('choose_city'),
      onPress: () => navigation.navigate('Find', { kinds }),
    };
    const actions = [(!offer || offer.far) && choose, go].filter(Boolean);
    return { reason, text: t(abroad ? 'outside_korea' : 'no_coverage'), actions };
  }

  if (emptiness.kinds) {
    const clear = {
      testID: 'filter-clear',
      label: t('clear_filters'),
      onPress: () => act(clearFiltersOf, emptiness.kinds),
    };
    const [kind, another] = emptiness.kinds;
    return { reason, text: t(another ? 'filtered_many' : `filtered_${kind}`), actions: [clear] };
  }

  if (reason === 'leftOut') return { reason, text: null, actions: [] };

  const widen = widerRadiusM && {
    label: t('widen', { radius: radiusText(widerRadiusM) }),
    onPress: () => act(setRadius, widerRadiusM),
  };
  return reason === 'allEmpty'
    ? { reason, text: t('all_empty', { count }), actions: [] }
    : { reason, text: t('no_rides'), actions: widen ? [widen] : [] };
};
