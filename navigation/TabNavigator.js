import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon.js';
import { isUnsynced } from '../models/uploadQueue.js';
import { ChecklistsScreen } from '../screens/checklists/ChecklistsScreen.js';
import { RefreshButton } from '../screens/checklists/RefreshButton.js';
import { ProjectsScreen } from '../screens/projects/ProjectsScreen.js';
import { SettingsScreen } from '../screens/settings/SettingsScreen.js';
import { useSurveyList } from '../stores/surveyHooks.js';
import { useTheme } from '../theme/ThemeContext.js';
import { FONT_SIZES } from '../theme/tokens.js';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 58;

const getIconOptions = (name) => ({
  tabBarIcon: ({ focused }) => (
    <Icon name={focused ? name : `${name}-outline`} color={focused ? 'link' : 'mutedText'} size={24} />
  ),
});

export function TabNavigator() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unsyncedCount = useSurveyList(isUnsynced).length;
  return (
    <Tab.Navigator
      screenOptions={{
        tabBarInactiveTintColor: colors.mutedText,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontSize: FONT_SIZES.compact },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
        tabBarBadgeStyle: { backgroundColor: colors.primary, color: colors.onPrimary, fontWeight: '700' },
      }}
    >
      <Tab.Screen name="Projects" component={ProjectsScreen} options={getIconOptions('albums')} />
      <Tab.Screen
        name="Checklists"
        component={ChecklistsScreen}
        options={{
          ...getIconOptions('reader'),
          title: 'My checklists',
          headerRight: () => <RefreshButton />,
          ...(unsyncedCount > 0 && {
            tabBarBadge: unsyncedCount,
            tabBarAccessibilityLabel: `My checklists, ${unsyncedCount} not uploaded`,
          }),
        }}
      />
      <Tab.Screen name="Settings" component={SettingsScreen} options={getIconOptions('settings')} />
    </Tab.Navigator>
  );
}
