import { handOffPlatform, openStep } from '../../device/otherApps';
import { followSteps, handOffSteps } from '../../domain/handOffSteps';
import { t } from '../../i18n';
import { trackUsage } from './usage';

/** Tries each step towards an operator's app, and says so if none opened. */
export const follow = async (app, steps) => {
  const { outcome, rest } = await followSteps(steps, handOffPlatform(), openStep);
  if (outcome === 'cancelled') app.toasts.show({ type: 'cancelled', steps: rest });
  if (outcome === 'failed') app.toasts.show({ type: 'message', text: t('open_failed') });
  return outcome;
};

/** Opens an operator's app, for the cards, the sheets and the list alike, one at a time. */
export const openOperator = async (app, provider) => {
  const tappedAt = performance.now();
  if (app.read(({ handOff }) => tappedAt < handOff.busyUntil)) return;
  app.handOff.begin();
  const outcome = await follow(app, handOffSteps(provider, handOffPlatform()));
  app.handOff.end(tappedAt);
  trackUsage(app, 'open_app', { providerId: provider.id, outcome });
};
