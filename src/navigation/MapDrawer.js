import { createDrawerNavigator } from '@react-navigation/drawer';
import { t } from '../i18n';
import NearbyMapScreen from '../screens/map/NearbyMapScreen';
import SideMenu from './SideMenu';

const Drawer = createDrawerNavigator();

// An edge swipe would steal the rider's pans.
const OPTIONS = {
  headerShown: false,
  swipeEnabled: false,
  drawerType: 'front',
  drawerStyle: { width: 288 },
};

const MapDrawer = () => (
  <Drawer.Navigator
    screenOptions={{ ...OPTIONS, overlayAccessibilityLabel: t('close') }}
    drawerContent={(props) => <SideMenu {...props} />}
  >
    <Drawer.Screen name="Map" component={NearbyMapScreen} />
  </Drawer.Navigator>
);

export default MapDrawer;
