import type { Favourite } from '@favonio/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DividedList } from '@/components/DividedList';
import { ListRow } from '@/components/ListRow';
import { Row } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { LoadingState } from '@/components/states/LoadingState';
import { SkeletonRows } from '@/components/states/SkeletonRows';
import { spacing } from '@/constants/layout';
import type { Resource } from '@/core/cache/Resource';

import { RemoveFavouriteButton } from './RemoveFavouriteButton';

interface FavouriteSectionProps<Target> {
  kind: Favourite['kind'];
  targetIds: string[];
  /** All sites or all stations. */
  targets: Resource<Target[]>;
  isEditing: boolean;
  renderRow: (target: Target) => ReactNode;
}

/** The favourites of one kind. The parent reports why `targets` did not load. */
export function FavouriteSection<Target extends { id: string; name: string }>(props: FavouriteSectionProps<Target>) {
  const { kind, targetIds, targets, isEditing, renderRow } = props;
  const { t } = useTranslation('favourites');
  if (targetIds.length === 0) {
    return null;
  }

  function renderFavourite(targetId: string) {
    const target = targets.data?.find(({ id }) => id === targetId);
    return (
      <Row key={targetId} gap="xs">
        <View style={styles.row}>
          {target ? renderRow(target) : <ListRow icon="help-circle" title={t('unlisted')} subtitle={targetId} />}
        </View>
        {(isEditing || !target) && (
          <View style={styles.removeButton}>
            <RemoveFavouriteButton kind={kind} targetId={targetId} name={target?.name ?? targetId} />
          </View>
        )}
      </Row>
    );
  }

  function renderRows() {
    if (targets.data) {
      return <DividedList>{targetIds.map(renderFavourite)}</DividedList>;
    }
    if (targets.status === 'loading') {
      return (
        <LoadingState>
          <SkeletonRows rowCount={targetIds.length} />
        </LoadingState>
      );
    }
    return (
      <AppText color="textSecondary" style={styles.message}>
        {t('unloaded', { count: targetIds.length })}
      </AppText>
    );
  }

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <SectionHeader title={t(`${kind}s.title`)} detail={t(`${kind}s.detail`)} />
      </View>
      <Card isList>{renderRows()}</Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  header: { paddingHorizontal: spacing.xs },
  row: { flex: 1 },
  message: { paddingVertical: spacing.md },
  removeButton: { marginRight: -spacing.sm },
});
