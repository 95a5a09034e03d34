import { handOffPlatform, openStep } from '../../device/otherApps';
import { followSteps, handOffSteps } from '../../domain/handOffSteps';
import { t } from '../../i18n';
import { defineStore } from './defineStore';

const REPEAT_TAP_MS = 1000;

/** Opens an operator's app, for the cards, the sheet and the list alike, one at a time. */
export const createHandOff = ({ toasts, preferences }) =>
  defineStore({ busyUntil: -Infinity }, (set, get) => {
    const follow = async (steps) => {
      const { outcome, rest } = await followSteps(steps, handOffPlatform(), openStep);
      const offer = rest.length > 0 ? { label: t('open_store'), run: () => follow(rest) } : null;
      if (outcome === 'cancelled' || outcome === 'failed') toasts.show(t(`open_${outcome}`), offer);
      return outcome;
    };
    return {
      open: async (provider) => {
        const tappedAt = performance.now();
        if (tappedAt < get().busyUntil) return;
        set({ busyUntil: Infinity });
        const outcome = await follow(handOffSteps(provider, handOffPlatform()));
        set({ busyUntil: Math.min(get().busyUntil, tappedAt + REPEAT_TAP_MS) });
        preferences.trackUsage('open_app', { providerId: provider.id, outcome });
      },
      // `openURL` has no time limit, so a return to the app frees the button whatever became of it.
      release: () => set({ busyUntil: -Infinity }),
    };
  });
