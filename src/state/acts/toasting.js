export const dismissToast = (app) => app.toasts.dismiss();
