export const handOffPlatform = () =>
  /iPhone|iPad|iPod/.test(navigator.userAgent) ? 'web-ios' : 'web';

// Linking.openURL resolves even when the tab is blocked, and "noopener" would hide that too.
export const openStep = async ({ target }) => {
  const tab = window.open(target, '_blank');
  if (!tab) throw new Error('The new tab was blocked.');
  tab.opener = null;
};
