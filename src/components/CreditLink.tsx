import type { Credit } from '@favonio/domain';
import { StyleSheet } from 'react-native';

import { size } from '@/constants/layout';

import { AppText } from './AppText';
import { Touchable } from './Touchable';
import { useOpenWebPage } from './useOpenWebPage';

/** A data source's attribution, linked where its licence asks for that. */
export function CreditLink({ credit: { text, url } }: { credit: Credit }) {
  const openWebPage = useOpenWebPage();
  const label = (
    <AppText variant="caption" color="textSecondary" align="center" style={url !== null && styles.linkText}>
      {text}
    </AppText>
  );
  if (url === null) {
    return label;
  }
  return (
    <Touchable role="link" style={styles.link} onPress={() => openWebPage(url)}>
      {label}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: size.touchTarget, justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
