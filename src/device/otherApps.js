import { openApplication } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';

export const handOffPlatform = () => Platform.OS;

/** Rejects if nothing opened. `canOpenURL` is no use: it knows only schemes declared at build time. */
export const openStep = async ({ type, target }) =>
  type === 'package' ? openApplication(target) : Linking.openURL(target);
