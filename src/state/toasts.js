import { hasFailed } from '../domain/searchResult';
import { t } from '../i18n';

export const showToast = (store, text, action = null) =>
  store.setState(({ toastCount }) => ({
    toast: { id: toastCount + 1, text, action },
    toastCount: toastCount + 1,
  }));

export const dismissToast = (store) => store.setState({ toast: null });

export const failureText = (kinds) => kinds.map((kind) => t(`failed_${kind}`)).join('\n');

/** Keeps one toast in step with the failed feeds. Each failure is announced once. */
export const createFailureToast = (store, retry) => {
  const announced = new WeakSet();
  let ownId = null;

  return (feeds, offline) => {
    const failed = offline ? [] : feeds.filter(hasFailed);
    if (failed.some(({ fault }) => !announced.has(fault))) {
      failed.forEach(({ fault }) => announced.add(fault));
      const kinds = Array.from(new Set(failed.map(({ kind }) => kind)));
      showToast(store, failureText(kinds), { label: t('retry'), run: retry });
      ownId = store.getState().toast.id;
    } else if (failed.length === 0 && store.getState().toast?.id === ownId) {
      dismissToast(store);
    }
  };
};
