import { androidPackageOf, isStoreSearch } from './operatorLinks';

// iOS rejects a cancelled prompt just as it does a missing app, but a person takes longer.
const MISSING_APP_FAILS_WITHIN_MS = 1000;

/**
 * What to try, in order, to open a provider's app. `platform` is 'ios', 'android', or
 * 'web-ios' or 'web' for a browser.
 */
export const handOffSteps = (provider, platform) => {
  const { deepLinkScheme, iosStoreUrl, androidStoreUrl } = provider;
  const targets = {
    android: {
      scheme: deepLinkScheme,
      package: androidPackageOf(provider),
      store: androidStoreUrl,
    },
    ios: { scheme: deepLinkScheme, store: iosStoreUrl },
    'web-ios': { store: iosStoreUrl },
    web: { store: androidStoreUrl },
  }[platform];
  return Object.entries(targets)
    .filter(([, target]) => target)
    .map(([type, target]) => ({ type, target }));
};

/**
 * What a tap can reach: 'app', 'storePage', 'storeSearch' or 'nothing'.
 * Android hides any package that the build did not name in `visiblePackages`.
 */
export const handOffOutlook = (steps, visiblePackages) => {
  const first = steps.find(
    ({ type, target }) => type !== 'package' || visiblePackages.includes(target),
  );
  if (!first) return 'nothing';
  if (first.type !== 'store') return 'app';
  return isStoreSearch(first.target) ? 'storeSearch' : 'storePage';
};

export const wasCancelled = (step, platform, elapsedMs) =>
  platform === 'ios' && step.type === 'scheme' && elapsedMs > MISSING_APP_FAILS_WITHIN_MS;

/**
 * Tries each step with `open` until one works. The `outcome` is that step's type, 'cancelled' or
 * 'failed', and `rest` has the steps not tried.
 */
export const followSteps = async ([step, ...rest], platform, open) => {
  if (!step) return { outcome: 'failed', rest };
  const startedAt = performance.now();
  try {
    await open(step);
    return { outcome: step.type, rest };
  } catch {
    return wasCancelled(step, platform, performance.now() - startedAt)
      ? { outcome: 'cancelled', rest }
      : followSteps(rest, platform, open);
  }
};
