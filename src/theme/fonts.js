import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { Platform } from 'react-native';
import { BOLD_FILE, REGULAR_FILE } from './fontFiles';

const family = (name) => (Platform.OS === 'web' ? `${name}, sans-serif` : name);

export const REGULAR = family('Pretendard-Regular');
export const BOLD = family('Pretendard-Bold');

const FILES = {
  'Pretendard-Regular': REGULAR_FILE,
  'Pretendard-Bold': BOLD_FILE,
  ...Ionicons.font,
  ...MaterialIcons.font,
};

/** True once the fonts have loaded or failed. */
export const useFontsSettled = () => {
  const [loaded, error] = useFonts(FILES);
  return loaded || Boolean(error);
};
