import type { Club } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import { useOpenWebPage } from '@/components/useOpenWebPage';

export function ClubContactCard({ club: { contactNote, websiteUrl } }: { club: Club }) {
  const { t } = useTranslation('sites');
  const openWebPage = useOpenWebPage();
  if (contactNote === '' && websiteUrl === null) {
    return null;
  }
  return (
    <Card>
      <SectionHeader icon="users" title={t('club.contact')} />
      {contactNote !== '' && <AppText selectable>{contactNote}</AppText>}
      {websiteUrl !== null && (
        <Button
          label={t('club.website')}
          variant="secondary"
          trailingIcon="external-link"
          onPress={() => openWebPage(websiteUrl)}
        />
      )}
    </Card>
  );
}
