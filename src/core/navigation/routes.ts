import type { Position } from '@favonio/domain';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParamList = {
  /** A position moves the camera there. */
  LiveMap: Partial<Position> | undefined;
  Forecasts: undefined;
  Outlook: { siteId?: string } | undefined;
  Favourites: undefined;
  Profile: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SiteDetail: { siteId: string };
  Club: { clubId: string };
  StationDetail: { stationId: string };
  PressureDifferences: undefined;
  Foehn: { pairId?: string } | undefined;
  Emagram: Position & { name: string; timeMs?: number };
  Briefing: undefined;
  SignIn: undefined;
  Account: undefined;
  SiteNoteEditor: { siteId: string };
  Feedback: undefined;
  SentFeedback: undefined;
  Preferences: undefined;
  WindLimits: undefined;
  About: undefined;
  /** Without `siteId`, the editor creates a site. */
  SiteEditor: ({ siteId?: string; clubId?: string } & Partial<Position>) | undefined;
  SiteNotices: { siteId: string };
  NoticeEditor: { siteId: string; noticeId?: string };
  Administration: undefined;
  AdminClubs: undefined;
  AdminClubEditor: { clubId?: string } | undefined;
  AdminEditors: undefined;
  AdminStationPairs: undefined;
  AdminStationPairEditor: { pairId?: string } | undefined;
  AdminEmagramPoints: undefined;
  AdminEmagramPointEditor: { pointId?: string } | undefined;
  AdminRetiredSites: undefined;
  AdminFeedback: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;
