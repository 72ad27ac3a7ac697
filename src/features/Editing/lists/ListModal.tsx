import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { Screen } from '@/components/screen/Screen';
import { layout, spacing } from '@/constants/layout';

import { HintText } from '../components/HintText';

interface ListModalProps {
  title: string;
  subtitle: string;
  onClose: () => void;
  children: ReactNode;
}

/** A full-screen choice from a list that is too long for a sheet. It is open while it is mounted. */
export function ListModal({ title, subtitle, onClose, children }: ListModalProps) {
  const { t } = useTranslation();
  const header = (
    <Row style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="titleLarge">
          {title}
        </AppText>
        <HintText>{subtitle}</HintText>
      </View>
      <Button label={t('actions.done')} variant="text" onPress={onClose} />
    </Row>
  );
  return (
    <Modal statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      <Screen header={header}>{children}</Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: layout.screenPadding, paddingVertical: spacing.sm },
  titles: { flex: 1 },
});
