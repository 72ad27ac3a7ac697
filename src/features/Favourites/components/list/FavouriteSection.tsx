import type { Favourite } from '@favonio/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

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

/** The favourites of one kind. If `targets` failed to load, the screen reports that and the section is omitted. */
export function FavouriteSection<Target extends { id: string; name: string }>(props: FavouriteSectionProps<Target>) {
  const { kind, targetIds, targets, isEditing, renderRow } = props;
  const { t } = useTranslation('favourites');
  const isLoading = targets.status === 'loading';
  if (targetIds.length === 0 || (targets.data === undefined && !isLoading)) {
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

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <SectionHeader title={t(`${kind}s.title`)} detail={t(`${kind}s.detail`)} />
      </View>
      <Card isList>
        {isLoading ? (
          <LoadingState>
            <SkeletonRows rowCount={targetIds.length} />
          </LoadingState>
        ) : (
          <DividedList>{targetIds.map(renderFavourite)}</DividedList>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.xs },
  header: { paddingHorizontal: spacing.xs },
  row: { flex: 1 },
  removeButton: { marginRight: -spacing.sm },
});
