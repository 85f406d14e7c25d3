import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useMemo } from 'react';
import { CreateAccountScreen } from '../screens/account/CreateAccountScreen.js';
import { ResetPasswordScreen } from '../screens/account/ResetPasswordScreen.js';
import { SignInScreen } from '../screens/account/SignInScreen.js';
import { ReviewHeaderButtons } from '../screens/checklists/ReviewHeaderButtons.js';
import { ReviewScreen } from '../screens/checklists/ReviewScreen.js';
import { CountScreen } from '../screens/count/CountScreen.js';
import { SurveySetupScreen } from '../screens/count/SurveySetupScreen.js';
import { ProjectDetailScreen } from '../screens/projects/ProjectDetailScreen.js';
import { NewOfflineAreaScreen } from '../screens/settings/NewOfflineAreaScreen.js';
import { OfflineAreasScreen } from '../screens/settings/OfflineAreasScreen.js';
import { StationImportScreen } from '../screens/stations/StationImportScreen.js';
import { StationsScreen } from '../screens/stations/StationsScreen.js';
import { useTheme } from '../theme/ThemeContext.js';
import { TabNavigator } from './TabNavigator.js';

const Stack = createNativeStackNavigator();

const FONTS = {
  regular: { fontWeight: '400' },
  medium: { fontWeight: '600' },
  bold: { fontWeight: '600' },
  heavy: { fontWeight: '700' },
};

const SIGNED_OUT_SCREENS = {
  SignIn: [SignInScreen, { title: 'Sign in', headerShown: false }],
  CreateAccount: [CreateAccountScreen, { title: 'Create account' }],
  ResetPassword: [ResetPasswordScreen, { title: 'Reset password' }],
};

const SIGNED_IN_SCREENS = {
  Tabs: [TabNavigator, { title: 'Home', headerShown: false }],
  ProjectDetail: [ProjectDetailScreen, { title: 'Project' }],
  Stations: [StationsScreen, { title: 'Stations' }],
  StationImport: [StationImportScreen, { title: 'Import stations' }],
  SurveySetup: [SurveySetupScreen, { title: 'Survey setup' }],
  // An edge swipe while panning the map must not leave the count.
  Count: [CountScreen, { title: 'Point count', headerShown: false, gestureEnabled: false }],
  Review: [
    ReviewScreen,
    ({ route }) => ({
      title: 'Checklist',
      headerRight: () => <ReviewHeaderButtons surveyId={route.params.surveyId} />,
    }),
  ],
  OfflineAreas: [OfflineAreasScreen, { title: 'Offline maps' }],
  NewOfflineArea: [NewOfflineAreaScreen, { title: 'New map area' }],
};

export const RootNavigator = memo(function RootNavigator({ isSignedIn, initialState, onRouteChange }) {
  const navigationRef = useNavigationContainerRef();
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      fonts: FONTS,
      dark: isDark,
      colors: {
        primary: colors.link,
        background: colors.page,
        card: colors.surface,
        text: colors.text,
        border: colors.border,
        notification: colors.primary,
      },
    }),
    [isDark, colors],
  );
  const reportRoute = () => onRouteChange(navigationRef.getCurrentRoute());
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={initialState}
      onReady={reportRoute}
      onStateChange={reportRoute}
    >
      <Stack.Navigator
        screenOptions={{ headerBackButtonDisplayMode: 'minimal', headerBackButtonMenuEnabled: false }}
      >
        {Object.entries(isSignedIn ? SIGNED_IN_SCREENS : SIGNED_OUT_SCREENS).map(
          ([name, [component, options]]) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ),
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
});
