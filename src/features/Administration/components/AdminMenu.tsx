import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { spacing } from '@/constants/layout';
import { useClubs } from '@/core/models/Club/Club';
import { useEmagramPoints } from '@/core/models/EmagramPoint/EmagramPoint';
import { useRetiredSites } from '@/core/models/Site/Site';
import { useStationPairs } from '@/core/models/StationPair/StationPair';
import { useAppNavigation } from '@/core/navigation/useAppNavigation';

const MENU_SECTIONS = [
  {
    sectionKey: 'sites',
    entries: [
      { entryKey: 'clubs', icon: 'users', routeName: 'AdminClubs' },
      { entryKey: 'editors', icon: 'user-check', routeName: 'AdminEditors' },
      { entryKey: 'retiredSites', icon: 'archive', routeName: 'AdminRetiredSites' },
    ],
  },
  {
    sectionKey: 'weather',
    entries: [
      { entryKey: 'pairs', icon: 'repeat', routeName: 'AdminStationPairs' },
      { entryKey: 'points', icon: 'thermometer', routeName: 'AdminEmagramPoints' },
    ],
  },
] as const;

export function AdminMenu() {
  const { t } = useTranslation('administration');
  const navigation = useAppNavigation();
  const entryCounts = {
    clubs: useClubs().data?.length,
    editors: undefined,
    retiredSites: useRetiredSites().data?.length,
    pairs: useStationPairs().data?.length,
    points: useEmagramPoints().data?.length,
  };

  return MENU_SECTIONS.map(({ sectionKey, entries }) => (
    <View key={sectionKey} style={styles.section}>
      <SectionHeader title={t(`sections.${sectionKey}`)} />
      <Card isList>
        <DividedList>
          {entries.map(({ entryKey, icon, routeName }) => (
            <ListRow
              key={entryKey}
              icon={icon}
              title={t(`${entryKey}.title`)}
              subtitle={t(`${entryKey}.summary`)}
              detail={entryCounts[entryKey]?.toString()}
              onPress={() => navigation.navigate(routeName)}
            />
          ))}
        </DividedList>
      </Card>
    </View>
  ));
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
});
