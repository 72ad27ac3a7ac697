import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { PullToRefresh } from '@/components/screen/PullToRefresh';
import { useContentPadding } from '@/components/screen/useContentPadding';
import { AsyncPanel } from '@/components/states/AsyncPanel';
import { EmptyState } from '@/components/states/EmptyState';
import { SkeletonRows } from '@/components/states/SkeletonRows';
import { layout, spacing } from '@/constants/layout';
import type { Resource } from '@/core/cache/Resource';

/** FlashList would otherwise keep a row in place when a search or a reordering moves it. */
const CONTENT_POSITION_OPTIONS = { disabled: true };

export interface ResourceListProps<Item> {
  resource: Resource<Item[]>;
  errorTitle: string;
  emptyState: ComponentProps<typeof EmptyState>;
  /** Fixed above the list. */
  toolbar: ReactNode;
  /** Above the first item. Hidden while there is none. */
  header?: ReactNode;
  footer?: ReactElement;
  renderItem: ListRenderItem<Item>;
}

/** A virtualised list that fills a Screen, with the states of an AsyncPanel. */
export function ResourceList<Item extends { id: string }>(props: ResourceListProps<Item>) {
  const { resource, errorTitle, emptyState, toolbar, header, footer, renderItem } = props;
  const contentPadding = useContentPadding();

  const listHeader = (
    <View style={styles.header}>
      <AsyncPanel
        resource={resource}
        errorTitle={errorTitle}
        skeleton={
          <Card isList>
            <SkeletonRows rowCount={5} />
          </Card>
        }
        empty={
          <Card>
            <EmptyState {...emptyState} />
          </Card>
        }
      >
        {() => header}
      </AsyncPanel>
    </View>
  );

  return (
    <>
      <View style={styles.toolbar}>{toolbar}</View>
      <FlashList
        data={resource.data ?? []}
        keyExtractor={(item) => item.id}
        renderItem={renderItem}
        ListHeaderComponent={listHeader}
        ListFooterComponent={footer}
        contentContainerStyle={contentPadding}
        maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        refreshControl={<PullToRefresh />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: layout.cardGap,
    paddingHorizontal: layout.screenPadding,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  header: { gap: layout.cardGap, paddingBottom: spacing.sm },
});
