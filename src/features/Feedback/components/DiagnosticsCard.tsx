import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Toggle } from '@/components/Toggle';
import { spacing } from '@/constants/layout';

interface DiagnosticsCardProps {
  diagnostics: string;
  isIncluded: boolean;
  onChange: (isIncluded: boolean) => void;
}

/** Shows exactly the text that would be sent. */
export function DiagnosticsCard({ diagnostics, isIncluded, onChange }: DiagnosticsCardProps) {
  const { t } = useTranslation('feedback');
  return (
    <Card isList>
      <ListRow
        title={t('diagnostics.label')}
        subtitle={t('diagnostics.hint')}
        trailing={<Toggle label={t('diagnostics.label')} isOn={isIncluded} onChange={onChange} />}
      />
      {isIncluded && (
        <View style={styles.preview}>
          <Callout tone="neutral" message={diagnostics} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { paddingBottom: spacing.md },
});
