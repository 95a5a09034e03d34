export const KINDS = ['bike', 'scooter', 'car'];

/** The kinds left on after a chip is tapped, or null if that would leave none. */
export const kindsAfterToggle = (enabledKinds, toggled) => {
  const kinds = KINDS.filter((kind) => enabledKinds.includes(kind) !== (kind === toggled));
  return kinds.length > 0 ? kinds : null;
};
