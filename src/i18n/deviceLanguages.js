import { getLocales } from 'expo-localization';

export const deviceLanguages = () => getLocales().map(({ languageCode }) => languageCode);
