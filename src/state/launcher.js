import { BUILT_IN_PACKAGES } from '../api/builtInConfig';
import { launchPlatform, openStep } from '../device/otherApps';
import { launchOutlook, launchSteps, wasCancelled } from '../domain/launchSteps';
import { t } from '../i18n';
import { showToast } from './toasts';
import { trackUsage } from './usage';

const DOUBLE_TAP_MS = 1000;

export const outlookFor = (provider) =>
  launchOutlook(launchSteps(provider, launchPlatform()), BUILT_IN_PACKAGES);

/** Opens an operator's app, for the sheet and the list alike. */
export const createLauncher = (store) => {
  let busy = false;
  let lastTapAt = -Infinity;

  /** Resolves with what happened: the type of the step that opened, 'cancelled' or 'failed'. */
  const follow = async (steps) => {
    for (const [index, step] of steps.entries()) {
      const startedAt = performance.now();
      try {
        await openStep(step);
        return step.type;
      } catch {
        const rest = steps.slice(index + 1);
        if (wasCancelled(step, launchPlatform(), performance.now() - startedAt)) {
          const offer = { label: t('open_store'), run: () => follow(rest) };
          showToast(store, t('open_cancelled'), rest.length > 0 ? offer : null);
          return 'cancelled';
        }
      }
    }
    showToast(store, t('open_failed'));
    return 'failed';
  };

  const openOperator = async (provider) => {
    if (busy || performance.now() - lastTapAt < DOUBLE_TAP_MS) return;
    busy = true;
    lastTapAt = performance.now();
    const outcome = await follow(launchSteps(provider, launchPlatform()));
    busy = false;
    trackUsage(store, 'open_app', { providerId: provider.id, outcome });
  };

  // `openURL` has no time limit, so a return to the app frees the button whatever became of it.
  const release = () => {
    busy = false;
    lastTapAt = -Infinity;
  };

  return { openOperator, release };
};
