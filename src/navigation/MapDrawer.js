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

const drawMenu = ({ navigation }) => <SideMenu navigation={navigation} />;

const MapDrawer = () => (
  <Drawer.Navigator
    screenOptions={{ ...OPTIONS, overlayAccessibilityLabel: t('close') }}
    drawerContent={drawMenu}
  >
    <Drawer.Screen name="Map" component={NearbyMapScreen} />
  </Drawer.Navigator>
);

export default MapDrawer;
