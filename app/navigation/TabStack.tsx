import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BrowseScreen } from '@/browse/screens/BrowseScreen';
import { Screen } from '@/components/Screen';
import { HomeScreen } from '@/home/screens/HomeScreen';
import { FullTextScreen } from '@/order/screens/FullTextScreen';
import { OrderDetailScreen } from '@/order/screens/OrderDetailScreen';
import { RelationsScreen } from '@/relations/screens/RelationsScreen';
import { NoteEditorScreen } from '@/saved/screens/NoteEditorScreen';
import { SavedScreen } from '@/saved/screens/SavedScreen';
import { ABOUT_PAGES } from '@/settings/aboutPages';
import { AboutScreen } from '@/settings/screens/AboutScreen';
import { FollowedTopicsScreen } from '@/settings/screens/FollowedTopicsScreen';
import { SettingsScreen } from '@/settings/screens/SettingsScreen';
import { useTheme } from '@/theme/ThemeContext';
import { ScreenErrorBoundary } from './ScreenErrorBoundary';
import type { StackParamList, TabName } from './types';

const Stack = createNativeStackNavigator<StackParamList>();

const ROOT_SCREENS = { Home: HomeScreen, Browse: BrowseScreen, Saved: SavedScreen, Settings: SettingsScreen };

/** Every tab has the same stack above its own root screen. */
export function TabStack({ tabName }: { tabName: TabName }) {
  const { colors } = useTheme();

  return (
    <Stack.Navigator
      initialRouteName={tabName}
      screenOptions={{
        headerStyle: { backgroundColor: colors.screen },
        headerTitleStyle: { color: colors.text, fontSize: 17, fontWeight: '700' },
        headerTintColor: colors.brand,
        headerShadowVisible: false,
        headerBackButtonDisplayMode: 'minimal',
      }}
      screenLayout={({ route, children }) => (
        <Screen hasHeader={route.name !== tabName}>
          <ScreenErrorBoundary isTabRoot={route.name === tabName}>{children}</ScreenErrorBoundary>
        </Screen>
      )}
    >
      <Stack.Screen name={tabName} component={ROOT_SCREENS[tabName]} options={{ headerShown: false }} />
      <Stack.Screen name="OrderDetail" component={OrderDetailScreen} options={{ title: 'Executive order' }} />
      <Stack.Screen name="FullText" component={FullTextScreen} options={{ title: 'Full text' }} />
      <Stack.Screen name="Relations" component={RelationsScreen} options={{ title: 'Related orders' }} />
      <Stack.Screen
        name="NoteEditor"
        component={NoteEditorScreen}
        // The iOS back-button menu pops screens without asking `usePreventRemove`.
        options={{ title: 'Your note', headerBackButtonMenuEnabled: false }}
      />
      <Stack.Screen
        name="FollowedTopics"
        component={FollowedTopicsScreen}
        options={{ title: 'Followed topics' }}
      />
      <Stack.Screen
        name="About"
        component={AboutScreen}
        options={({ route }) => ({ title: ABOUT_PAGES[route.params.pageId].title })}
      />
    </Stack.Navigator>
  );
}
