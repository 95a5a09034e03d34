import { distanceText } from '../../components/common/pointText';
import { isHoursAway } from '../../domain/cities';
import { roundedMetresBetween } from '../../domain/distance';
import { localName, t } from '../../i18n';
import { useSelect, useSelectParts } from '../../state/hooks';
import { selectOfferedCity } from '../../state/selectors/cities';
import { selectQuery } from '../../state/selectors/query';

/**
 * The nearest city worth going to for `kinds`, as `{ city, far, button }`, or null. `button` has
 * PillButton's props but for `onPress`. A city that is hours away is never the gold one.
 */
export const useCityOffer = (kinds) => {
  const city = useSelect((state) => selectOfferedCity(state, kinds));
  const { centre, goingTo } = useSelectParts((state) => ({
    centre: selectQuery(state).centre,
    goingTo: state.trips.goingTo,
  }));
  if (!city) return null;
  const far = isHoursAway(city, centre);
  const distance = distanceText(roundedMetresBetween(centre, city.centre));
  return {
    city,
    far,
    button: {
      label: t('go_to', { region: localName(city) }),
      detail: far ? t('away', { distance }) : null,
      look: far ? 'quiet' : 'gold',
      meaning: city.id,
      busy: goingTo === city.id,
    },
  };
};
