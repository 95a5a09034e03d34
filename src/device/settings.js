import Constants from 'expo-constants';
import { Platform } from 'react-native';

export const buildSettings = () => Constants.expoConfig.extra.settings;

export const appVersion = () => Constants.expoConfig.version;

/** A phone release build never shows sample data. */
export const allowsSampleData = () => __DEV__ || Platform.OS === 'web';
