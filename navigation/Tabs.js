import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { haptics } from '../components/haptics.js';
import Icon from '../components/Icon.js';
import { useI18n, useTheme } from '../contexts/AppContext.js';
import AnalyzeScreen from '../screens/AnalyzeScreen.js';
import DashboardScreen from '../screens/DashboardScreen.js';
import HistoryScreen from '../screens/HistoryScreen.js';
import PlanScreen from '../screens/PlanScreen.js';
import SettingsScreen from '../screens/SettingsScreen.js';
import { SIZE, SPACE, TYPE } from '../theme/tokens.js';

const Tab = createBottomTabNavigator();

const TABS = [
  { name: 'Analyze', component: AnalyzeScreen, icon: 'food-apple', label: 'tab.analyze' },
  { name: 'Plan', component: PlanScreen, icon: 'calendar-text', label: 'tab.plan' },
  { name: 'Dashboard', component: DashboardScreen, icon: 'chart-box', label: 'tab.dashboard' },
  { name: 'History', component: HistoryScreen, icon: 'clock', label: 'tab.history' },
  { name: 'Settings', component: SettingsScreen, icon: 'cog', label: 'tab.settings' },
];

export default function Tabs() {
  const { t } = useI18n();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  const barOptions = {
    headerShown: false,
    tabBarActiveTintColor: colors.text,
    tabBarInactiveTintColor: colors.secondary,
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: [TYPE.tab, styles.label],
    tabBarStyle: { height: SIZE.tabBar + insets.bottom },
  };

  return (
    <Tab.Navigator
      initialRouteName="Dashboard"
      backBehavior="initialRoute"
      screenOptions={barOptions}
      screenListeners={{ tabPress: haptics.select }}
    >
      {TABS.map(({ name, component, icon, label }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(label),
            tabBarAccessibilityLabel: t(label),
            tabBarButtonTestID: `tab-${name}`,
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? icon : `${icon}-outline`} color={color} size={SIZE.tabIcon} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // A label may use its tab's padding, which the longer words need on a narrow phone.
  label: { fontWeight: 'normal', marginHorizontal: -SPACE.xs, maxWidth: SIZE.field },
});
