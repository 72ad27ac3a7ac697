import type { Club } from '@favonio/domain';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/Callout';
import { deleteClub } from '@/core/models/Club/Club';
import { useServices } from '@/core/services/ServicesContext';
import { RemoveButton } from '@/features/Editing/form/RemoveButton';

import { useSiteCountsByClub } from './useSiteCountsByClub';

/** Renders an explanation instead while the club has sites. */
export function DeleteClubButton({ club }: { club: Club }) {
  const { t } = useTranslation('administration');
  const services = useServices();
  const siteCount = useSiteCountsByClub()?.get(club.id) ?? 0;
  if (siteCount > 0) {
    return <Callout tone="neutral" icon="lock" message={t('clubs.hasSites', { count: siteCount })} />;
  }
  return (
    <RemoveButton
      texts={t('clubs.delete', { name: club.name, returnObjects: true })}
      sendWrite={() => deleteClub(services, club.id)}
    />
  );
}
