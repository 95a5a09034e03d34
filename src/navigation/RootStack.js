import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';
import { t } from '../i18n';
import LaunchScreen from '../screens/launch/LaunchScreen';
import { useLaunched } from '../screens/launch/useLaunched';
import NearbyListScreen from '../screens/list/NearbyListScreen';
import { usePalette } from '../theme/palette';
import MapDrawer from './MapDrawer';

const Stack = createNativeStackNavigator();

const OPTIONS = {
  headerShown: false,
  animation: 'slide_from_right',
  // Under an opaque screen Android detaches the map, and on the return leaks it and makes another.
  presentation: Platform.OS === 'android' ? 'transparentModal' : 'card',
};

const loadFind = () => require('../screens/find/FindPlaceScreen').default;
const loadSettings = () => require('../screens/settings/RiderSettingsScreen').default;

const RootStack = () => {
  const { scheme, page, card, text } = usePalette();
  if (!useLaunched()) return <LaunchScreen />;
  const colors = { ...DefaultTheme.colors, background: page, card, text };
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, dark: scheme === 'dark', colors }}
      documentTitle={{ formatter: () => t('app_name') }}
    >
      <Stack.Navigator screenOptions={{ ...OPTIONS, contentStyle: { backgroundColor: page } }}>
        <Stack.Screen name="Home" component={MapDrawer} />
        <Stack.Screen name="List" component={NearbyListScreen} />
        <Stack.Screen name="Find" getComponent={loadFind} />
        <Stack.Screen name="Settings" getComponent={loadSettings} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootStack;
