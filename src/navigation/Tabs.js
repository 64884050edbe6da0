import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/base/Icon';
import { useTheme } from '../components/base/theming';
import { TYPE } from '../config/theme';
import ListScreen from '../screens/ListScreen';
import MapScreen from '../screens/MapScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SourcesScreen from '../screens/SourcesScreen';
import { useT } from '../stores/settings';

const { Navigator, Screen } = createBottomTabNavigator();

const TABS = [
  { name: 'Map', component: MapScreen, icon: 'map' },
  { name: 'List', component: ListScreen, icon: 'newspaper' },
  { name: 'Sources', component: SourcesScreen, icon: 'radio' },
  { name: 'Settings', component: SettingsScreen, icon: 'settings' },
];

export default function Tabs() {
  const t = useT();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarInactiveTintColor: colors.secondary,
    tabBarStyle: { height: 56 + bottom },
    tabBarLabelStyle: TYPE.caption,
    tabBarAllowFontScaling: false,
  };
  const optionsFor = (name, icon) => ({
    title: t(`tabs.${name}`),
    tabBarAccessibilityLabel: t(`tabs.${name}`),
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} tone={focused ? 'primary' : 'secondary'} />
    ),
  });
  return (
    <Navigator screenOptions={screenOptions}>
      {TABS.map(({ name, component, icon }) => (
        <Screen key={name} name={name} component={component} options={optionsFor(name, icon)} />
      ))}
    </Navigator>
  );
}
