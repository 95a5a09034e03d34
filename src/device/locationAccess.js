import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

export const CAN_OPEN_SETTINGS = Platform.OS !== 'web';

/**
 * `access` is 'granted', 'unasked', 'askable' (refused, but the prompt can show again), 'blocked'
 * or 'switchedOff'. `coarse` means that the rider shares only an approximate position.
 */
export const readLocationAccess = async () => {
  try {
    const { status, canAskAgain, ios, android } = await Location.getForegroundPermissionsAsync();
    const coarse = ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
    if (status === 'undetermined') return { access: 'unasked' };
    // A browser claims that it can ask again, and never does.
    if (status !== 'granted')
      return { access: canAskAgain && Platform.OS !== 'web' ? 'askable' : 'blocked' };
    return {
      access: (await Location.hasServicesEnabledAsync()) ? 'granted' : 'switchedOff',
      coarse,
    };
  } catch {
    return { access: 'blocked' };
  }
};

export const promptForLocation = () => Location.requestForegroundPermissionsAsync().catch(() => {});

export const openLocationSettings = (access) =>
  access === 'switchedOff' && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
