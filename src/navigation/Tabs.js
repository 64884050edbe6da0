import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppText from '../components/base/AppText';
import Icon from '../components/base/Icon';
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

const toneOf = (focused) => (focused ? 'primary' : 'secondary');

export default function Tabs() {
  const t = useT();
  const { bottom } = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarStyle: { height: 56 + bottom },
    tabBarLabelPosition: 'below-icon',
    tabBarLabel: ({ focused, children }) => (
      <AppText type="caption" tone={toneOf(focused)} allowFontScaling={false}>
        {children}
      </AppText>
    ),
  };
  const optionsFor = (name, icon) => ({
    title: t(`tabs.${name}`),
    tabBarAccessibilityLabel: t(`tabs.${name}`),
    tabBarIcon: ({ focused }) => <Icon name={focused ? icon : `${icon}-outline`} size={24} tone={toneOf(focused)} />,
  });
  return (
    <Navigator screenOptions={screenOptions}>
      {TABS.map(({ name, component, icon }) => (
        <Screen key={name} name={name} component={component} options={optionsFor(name, icon)} />
      ))}
    </Navigator>
  );
}
