import { listChangedSiteFields, type Site, type SiteInput } from '@favonio/domain';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Card } from '@/components/Card';
import { HintText } from '@/features/Editing/components/HintText';
import { useEditorActions } from '@/features/Editing/form/EditorActionsContext';
import { MISSING_VALUE } from '@/utils/formatNumbers';

import { useSiteFieldTexts } from '../hooks/useSiteFieldTexts';

interface ConflictCardProps {
  baseSite: SiteInput;
  currentSite: Site;
  onAccept: (currentSite: Site) => void;
}

/** Shows what was saved elsewhere since the form was opened. */
export function ConflictCard({ baseSite, currentSite, onAccept }: ConflictCardProps) {
  const { t } = useTranslation('siteEditor');
  const { scrollToView, clearSaveError } = useEditorActions();
  const viewRef = useRef<View>(null);
  const fieldTexts = useSiteFieldTexts(currentSite);

  useEffect(() => {
    if (viewRef.current) {
      scrollToView(viewRef.current);
    }
  }, [scrollToView, currentSite]);

  function acceptChanges() {
    clearSaveError();
    onAccept(currentSite);
  }

  return (
    <View ref={viewRef} collapsable={false}>
      <Card>
        <Callout tone="warning" icon="users" title={t('conflict.title')} message={t('conflict.message')} />
        {listChangedSiteFields(baseSite, currentSite).map((fieldName) => (
          <View key={fieldName} accessible>
            <AppText variant="overline" color="textSecondary">
              {t(`fields.${fieldName}`)}
            </AppText>
            <AppText>{fieldTexts[fieldName] || MISSING_VALUE}</AppText>
          </View>
        ))}
        <Button label={t('conflict.accept')} icon="download" variant="secondary" onPress={acceptChanges} />
        <HintText>{t('conflict.hint')}</HintText>
      </Card>
    </View>
  );
}
