import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Row';

export function PairNote({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row>
      <Icon name={icon} size={14} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
