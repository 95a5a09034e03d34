export const noteOpener = () => {};

export const currentOpener = () => document.activeElement;

export const moveFocusTo = (element) => element?.focus({ preventScroll: true });

const keepTabInside = (dialog, event) => {
  const stops = Array.from(dialog.querySelectorAll('[tabindex="0"]'));
  const at = stops.indexOf(document.activeElement);
  event.preventDefault();
  stops.at(event.shiftKey ? Math.max(at, 0) - 1 : (at + 1) % stops.length).focus();
};

export const watchEscape = (dialog, onEscape) => {
  const onKeyDown = (event) => {
    if (event.key === 'Escape') onEscape();
    if (event.key === 'Tab') keepTabInside(dialog, event);
  };
  document.addEventListener('keydown', onKeyDown);
  return () => document.removeEventListener('keydown', onKeyDown);
};
