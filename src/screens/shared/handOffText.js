import { BUILT_IN_PACKAGES } from '../../api/config/builtInConfig';
import { handOffPlatform } from '../../device/otherApps';
import { handOffOutlook, handOffSteps } from '../../domain/handOffSteps';
import { localName, t } from '../../i18n';

const ICONS = { app: 'open-outline', store: 'storefront-outline', nothing: 'ban-outline' };

/** What a tap on an operator will open, as a button's `icon` and `label`, a one-word `hint` and a `caption`. */
export const describeHandOff = (provider) => {
  const outlook = handOffOutlook(handOffSteps(provider, handOffPlatform()), BUILT_IN_PACKAGES);
  const names = { name: localName(provider) };
  const way = outlook.startsWith('store') ? 'store' : outlook;
  return {
    icon: ICONS[way],
    disabled: way === 'nothing',
    hint: t(`opens_${way}`),
    label: t(way === 'store' ? 'open_via_store' : 'open_app', names),
    caption: way === 'app' ? null : t(`outlook_${outlook}`, names),
  };
};
