import { radiusText } from '../../components/common/pointText';
import { citiesWith } from '../../domain/cities';
import { localName, t } from '../../i18n';
import { setRadius } from '../../state/acts/searching';
import { goToCity } from '../../state/acts/travelling';
import { useApp, useFrom } from '../../state/AppStateProvider';
import { isUncovered } from './resultText';

/** What to offer when a search finds nothing: `{ label, run, leadsToMap }`, or null. */
export const useWayOn = () => {
  const app = useApp();
  const config = useFrom('regions', (regions) => regions.config);
  const { kinds, centre } = useFrom('result', ({ query }) => query);
  const wider = useFrom('result', ({ widerRadiusM }) => widerRadiusM);
  const city = useFrom('result', isUncovered) && citiesWith(config, kinds, centre)[0];
  if (city) {
    const label = t('go_to', { region: localName(city) });
    return { label, run: () => goToCity(app, city, kinds), leadsToMap: true };
  }
  if (!wider) return null;
  return { label: t('widen', { radius: radiusText(wider) }), run: () => setRadius(app, wider) };
};
