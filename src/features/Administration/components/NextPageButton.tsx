import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { InlineError } from '@/components/states/InlineError';
import { spacing } from '@/constants/layout';
import type { PagedList } from '@/core/models/Administration/Administration';

export function NextPageButton({ list }: { list: PagedList<unknown> }) {
  const { t } = useTranslation('administration');
  if (!list.hasNextPage) {
    return null;
  }
  return (
    <View style={styles.container}>
      {list.hasNextPageFailed && <InlineError title={t('nextPageFailed')} />}
      <Button label={t('nextPage')} variant="secondary" isBusy={list.isRefreshing} onPress={list.loadNextPage} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingTop: spacing.md },
});
