import {
  DarkTheme,
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardAvoider } from '../components/common/KeyboardAvoider';
import { AboutScreen } from '../screens/AboutScreen';
import { AddPhotoScreen } from '../screens/AddPhotoScreen';
import { AddStandScreen } from '../screens/AddStandScreen';
import { BlockedPeopleScreen } from '../screens/BlockedPeopleScreen';
import { CheckInScreen } from '../screens/CheckInScreen';
import { ClaimScreen } from '../screens/ClaimScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccountScreen';
import { EditGoodsItemScreen } from '../screens/EditGoodsItemScreen';
import { EditNameScreen } from '../screens/EditNameScreen';
import { EditStandScreen } from '../screens/EditStandScreen';
import { FavoritesScreen } from '../screens/FavoritesScreen';
import { FollowedStandsScreen } from '../screens/FollowedStandsScreen';
import { MergeStandScreen } from '../screens/MergeStandScreen';
import { ModerateStandScreen } from '../screens/ModerateStandScreen';
import { ModerationReasonScreen } from '../screens/ModerationReasonScreen';
import { ModeratorQueueScreen } from '../screens/ModeratorQueueScreen';
import { MyReportsScreen } from '../screens/MyReportsScreen';
import { MySubmissionsScreen } from '../screens/MySubmissionsScreen';
import { OwnerDashboardScreen } from '../screens/OwnerDashboardScreen';
import { PastPlansScreen } from '../screens/PastPlansScreen';
import { PhotoViewerScreen } from '../screens/PhotoViewerScreen';
import { PostUpdateScreen } from '../screens/PostUpdateScreen';
import { ReportScreen } from '../screens/ReportScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { StandDetailScreen } from '../screens/StandDetailScreen';
import { UnsentChangesScreen } from '../screens/UnsentChangesScreen';
import { COLORS_BY_SCHEME, type ColorScheme } from '../styles/theme';
import { useTheme } from '../styles/themedStyles';
import type { RootParams } from './routeParams';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParams>();

function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const { accent, background, surface, text, divider, danger } = COLORS_BY_SCHEME[colorScheme];
  return {
    ...(colorScheme === 'dark' ? DarkTheme : DefaultTheme),
    colors: {
      primary: accent,
      background,
      card: surface,
      text,
      border: divider,
      notification: danger,
    },
  };
}

// iOS shows a screen that is pushed from a modal as a sheet, whose insets differ from the root's.
function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <SafeAreaProvider>{children}</SafeAreaProvider>;
}

// One KeyboardAvoider spans a modal's steps, because a new one would miss the open keyboard.
function renderModalLayout({ children }: { children: ReactNode }): ReactElement {
  return <KeyboardAvoider>{children}</KeyboardAvoider>;
}

export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactNode {
  const { colorScheme } = useTheme();
  return (
    <NavigationContainer initialState={initialState} theme={createNavigationTheme(colorScheme)}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="StandDetail" component={StandDetailScreen} />
        <Stack.Screen name="Favorites" component={FavoritesScreen} />
        <Stack.Screen name="FollowedStands" component={FollowedStandsScreen} />
        <Stack.Screen name="PastPlans" component={PastPlansScreen} />
        <Stack.Screen name="MySubmissions" component={MySubmissionsScreen} />
        <Stack.Screen name="MyReports" component={MyReportsScreen} />
        <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="OwnerDashboard" component={OwnerDashboardScreen} />
        <Stack.Screen name="ModeratorQueue" component={ModeratorQueueScreen} />
        <Stack.Screen name="ModerateStand" component={ModerateStandScreen} />
        <Stack.Group
          screenLayout={renderModalLayout}
          screenOptions={{ presentation: 'fullScreenModal', animation: 'slide_from_bottom' }}
        >
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
          <Stack.Screen name="AddStand" component={AddStandScreen} />
          <Stack.Screen name="AddPhoto" component={AddPhotoScreen} />
          <Stack.Screen name="CheckIn" component={CheckInScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="Claim" component={ClaimScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="EditName" component={EditNameScreen} />
          <Stack.Screen name="UnsentChanges" component={UnsentChangesScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="EditStand" component={EditStandScreen} />
          <Stack.Screen name="EditGoodsItem" component={EditGoodsItemScreen} />
          <Stack.Screen name="PostUpdate" component={PostUpdateScreen} />
          <Stack.Screen name="ModerationReason" component={ModerationReasonScreen} />
          <Stack.Screen name="MergeStand" component={MergeStandScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
