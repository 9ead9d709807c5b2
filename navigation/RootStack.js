import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAppState, useI18n, useTheme } from '../contexts/AppContext.js';
import BasicsScreen from '../screens/BasicsScreen.js';
import CalendarScreen from '../screens/CalendarScreen.js';
import CameraScreen from '../screens/CameraScreen.js';
import CountryScreen from '../screens/CountryScreen.js';
import DayScreen from '../screens/DayScreen.js';
import ImportScreen from '../screens/ImportScreen.js';
import MealScreen from '../screens/MealScreen.js';
import OnboardingScreen from '../screens/OnboardingScreen.js';
import OnboardingTopicScreen from '../screens/OnboardingTopicScreen.js';
import PaywallScreen from '../screens/PaywallScreen.js';
import PrivacyScreen from '../screens/PrivacyScreen.js';
import ResultScreen from '../screens/ResultScreen.js';
import ScanShareScreen from '../screens/ScanShareScreen.js';
import ShareScreen from '../screens/ShareScreen.js';
import SharesScreen from '../screens/SharesScreen.js';
import TargetsScreen from '../screens/TargetsScreen.js';
import TopicScreen from '../screens/TopicScreen.js';
import WelcomeScreen from '../screens/WelcomeScreen.js';
import Tabs from './Tabs.js';

const Stack = createNativeStackNavigator();

export default function RootStack() {
  const { direction } = useI18n();
  const theme = useTheme();
  const isOnboarded = useAppState((state) => state.profile.isOnboarded);

  return (
    <NavigationContainer theme={theme.navigation} direction={direction}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} />
            <Stack.Screen name="Result" component={ResultScreen} />
            <Stack.Screen name="Camera" component={CameraScreen} />
            <Stack.Screen name="Meal" component={MealScreen} />
            <Stack.Screen name="Country" component={CountryScreen} />
            <Stack.Screen name="Calendar" component={CalendarScreen} />
            <Stack.Screen name="Day" component={DayScreen} />
            <Stack.Screen name="Share" component={ShareScreen} />
            <Stack.Screen name="ScanShare" component={ScanShareScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="Basics" component={BasicsScreen} />
            <Stack.Screen name="Targets" component={TargetsScreen} />
            <Stack.Screen name="Topic" component={TopicScreen} />
            <Stack.Screen name="Shares" component={SharesScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{ animation: 'slide_from_bottom' }}
            />
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            <Stack.Screen
              name="OnboardingTopic"
              component={OnboardingTopicScreen}
              getId={({ params }) => params.topic}
            />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
