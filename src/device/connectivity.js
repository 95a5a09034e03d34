import NetInfo from '@react-native-community/netinfo';

/** Reports NetInfo's opinion, which is only a hint. Its probe is off, since it calls a Google host. */
export const watchOfflineHint = (onHint) => {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onHint(isConnected === false));
};
