import { BUILT_IN_PACKAGES } from '../api/builtInConfig';
import { handOffPlatform, openStep } from '../device/otherApps';
import { handOffOutlook, handOffSteps, wasCancelled } from '../domain/handOffSteps';
import { t } from '../i18n';

const REPEAT_TAP_MS = 1000;

export const outlookFor = (provider) =>
  handOffOutlook(handOffSteps(provider, handOffPlatform()), BUILT_IN_PACKAGES);

/** Opens an operator's app, for the cards, the sheet and the list alike. */
export const createHandOff = ({ toasts, preferences }) => {
  let busyUntil = -Infinity;

  /** Resolves with what happened: the type of the step that opened, 'cancelled' or 'failed'. */
  const follow = async (steps) => {
    for (const [index, step] of steps.entries()) {
      const startedAt = performance.now();
      try {
        await openStep(step);
        return step.type;
      } catch {
        const rest = steps.slice(index + 1);
        if (wasCancelled(step, handOffPlatform(), performance.now() - startedAt)) {
          const offer = { label: t('open_store'), run: () => follow(rest) };
          toasts.show(t('open_cancelled'), rest.length > 0 ? offer : null);
          return 'cancelled';
        }
      }
    }
    toasts.show(t('open_failed'));
    return 'failed';
  };

  return {
    open: async (provider) => {
      const tappedAt = performance.now();
      if (tappedAt < busyUntil) return;
      busyUntil = Infinity;
      const outcome = await follow(handOffSteps(provider, handOffPlatform()));
      busyUntil = Math.min(busyUntil, tappedAt + REPEAT_TAP_MS);
      preferences.trackUsage('open_app', { providerId: provider.id, outcome });
    },
    // `openURL` has no time limit, so a return to the app frees the button whatever became of it.
    release: () => {
      busyUntil = -Infinity;
    },
  };
};
