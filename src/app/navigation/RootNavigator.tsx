import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootStackParamList } from '@/core/navigation/routes';
import { AdminClubEditorScreen } from '@/features/Administration/screens/AdminClubEditorScreen';
import { AdminClubsScreen } from '@/features/Administration/screens/AdminClubsScreen';
import { AdminEditorsScreen } from '@/features/Administration/screens/AdminEditorsScreen';
import { AdminEmagramPointEditorScreen } from '@/features/Administration/screens/AdminEmagramPointEditorScreen';
import { AdminEmagramPointsScreen } from '@/features/Administration/screens/AdminEmagramPointsScreen';
import { AdminFeedbackScreen } from '@/features/Administration/screens/AdminFeedbackScreen';
import { AdminRetiredSitesScreen } from '@/features/Administration/screens/AdminRetiredSitesScreen';
import { AdminStationPairEditorScreen } from '@/features/Administration/screens/AdminStationPairEditorScreen';
import { AdminStationPairsScreen } from '@/features/Administration/screens/AdminStationPairsScreen';
import { AdministrationScreen } from '@/features/Administration/screens/AdministrationScreen';
import { BriefingScreen } from '@/features/Briefing/screens/BriefingScreen';
import { EmagramScreen } from '@/features/Emagram/screens/EmagramScreen';
import { SiteNoteEditorScreen } from '@/features/Favourites/screens/SiteNoteEditorScreen';
import { FeedbackScreen } from '@/features/Feedback/screens/FeedbackScreen';
import { SentFeedbackScreen } from '@/features/Feedback/screens/SentFeedbackScreen';
import { FoehnScreen } from '@/features/Foehn/screens/FoehnScreen';
import { AccountScreen } from '@/features/Membership/screens/AccountScreen';
import { AboutScreen } from '@/features/Preferences/screens/AboutScreen';
import { PreferencesScreen } from '@/features/Preferences/screens/PreferencesScreen';
import { WindLimitsScreen } from '@/features/Preferences/screens/WindLimitsScreen';
import { PressureDifferencesScreen } from '@/features/PressureDifferences/screens/PressureDifferencesScreen';
import { SignInScreen } from '@/features/SignIn/screens/SignInScreen';
import { NoticeEditorScreen } from '@/features/SiteEditor/screens/NoticeEditorScreen';
import { SiteEditorScreen } from '@/features/SiteEditor/screens/SiteEditorScreen';
import { SiteNoticesScreen } from '@/features/SiteEditor/screens/SiteNoticesScreen';
import { ClubScreen } from '@/features/Sites/screens/ClubScreen';
import { SiteDetailScreen } from '@/features/Sites/screens/SiteDetailScreen';
import { StationDetailScreen } from '@/features/Stations/screens/StationDetailScreen';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="SiteDetail" component={SiteDetailScreen} />
      <Stack.Screen name="Club" component={ClubScreen} />
      <Stack.Screen name="StationDetail" component={StationDetailScreen} />
      <Stack.Screen name="PressureDifferences" component={PressureDifferencesScreen} />
      <Stack.Screen name="Foehn" component={FoehnScreen} />
      <Stack.Screen name="Emagram" component={EmagramScreen} />
      <Stack.Screen name="Briefing" component={BriefingScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Account" component={AccountScreen} />
      <Stack.Screen name="SiteNoteEditor" component={SiteNoteEditorScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="SentFeedback" component={SentFeedbackScreen} />
      <Stack.Screen name="Preferences" component={PreferencesScreen} />
      <Stack.Screen name="WindLimits" component={WindLimitsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="SiteEditor" component={SiteEditorScreen} />
      <Stack.Screen name="SiteNotices" component={SiteNoticesScreen} />
      <Stack.Screen name="NoticeEditor" component={NoticeEditorScreen} />
      <Stack.Screen name="Administration" component={AdministrationScreen} />
      <Stack.Screen name="AdminClubs" component={AdminClubsScreen} />
      <Stack.Screen name="AdminClubEditor" component={AdminClubEditorScreen} />
      <Stack.Screen name="AdminEditors" component={AdminEditorsScreen} />
      <Stack.Screen name="AdminStationPairs" component={AdminStationPairsScreen} />
      <Stack.Screen name="AdminStationPairEditor" component={AdminStationPairEditorScreen} />
      <Stack.Screen name="AdminEmagramPoints" component={AdminEmagramPointsScreen} />
      <Stack.Screen name="AdminEmagramPointEditor" component={AdminEmagramPointEditorScreen} />
      <Stack.Screen name="AdminRetiredSites" component={AdminRetiredSitesScreen} />
      <Stack.Screen name="AdminFeedback" component={AdminFeedbackScreen} />
    </Stack.Navigator>
  );
}
