import type { LinkingOptions } from '@react-navigation/native';

import { DEEP_LINK_PREFIX } from '@/core/navigation/deepLinks';
import type { RootStackParamList } from '@/core/navigation/routes';

const POSITION_PARSERS = { lat: Number, lon: Number };

export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: [DEEP_LINK_PREFIX],
  config: {
    // A linked screen opens above the tabs, so that its back button leads into the app.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          LiveMap: { path: '', parse: POSITION_PARSERS },
          Forecasts: 'forecasts',
          Outlook: 'outlook',
          Favourites: 'favourites',
          Profile: 'profile',
        },
      },
      SiteDetail: 'sites/:siteId',
      Club: 'clubs/:clubId',
      StationDetail: 'stations/:stationId',
      PressureDifferences: 'pressure-differences',
      Foehn: 'foehn',
      Emagram: { path: 'emagram', parse: { ...POSITION_PARSERS, timeMs: Number } },
      Briefing: 'briefing',
      SignIn: 'sign-in',
      Account: 'account',
      SiteNoteEditor: 'sites/:siteId/note',
      Feedback: 'feedback',
      SentFeedback: 'feedback/sent',
      Preferences: 'preferences',
      WindLimits: 'preferences/wind-limits',
      About: 'about',
      SiteEditor: { path: 'site-editor', parse: POSITION_PARSERS },
      SiteNotices: 'sites/:siteId/notices',
      NoticeEditor: 'sites/:siteId/notice-editor',
      Administration: 'admin',
      AdminClubs: 'admin/clubs',
      AdminClubEditor: 'admin/club-editor',
      AdminEditors: 'admin/editors',
      AdminStationPairs: 'admin/station-pairs',
      AdminStationPairEditor: 'admin/station-pair-editor',
      AdminEmagramPoints: 'admin/emagram-points',
      AdminEmagramPointEditor: 'admin/emagram-point-editor',
      AdminRetiredSites: 'admin/retired-sites',
      AdminFeedback: 'admin/feedback',
    },
  },
};
