import { canEditSite, type Member, type Site } from '@favonio/domain';
import type { ReactNode } from 'react';

import { sitesQuery } from '@/core/models/Site/Site';
import { AccessGuard } from '@/features/Editing/components/AccessGuard';
import { EntityLoader } from '@/features/Editing/components/EntityLoader';

interface EditableSiteLoaderProps {
  screenTitle: string;
  siteId: string;
  children: (site: Site, member: Member) => ReactNode;
}

/** Renders its children once the site has loaded, if the member may edit it. */
export function EditableSiteLoader({ screenTitle, siteId, children }: EditableSiteLoaderProps) {
  return (
    <EntityLoader screenTitle={screenTitle} query={sitesQuery} entityId={siteId}>
      {(site) => (
        <AccessGuard
          screenTitle={screenTitle}
          requiredRole={site.status === 'retired' ? 'admin' : 'editor'}
          hasAccess={(member) => canEditSite(member, site)}
        >
          {(member) => children(site, member)}
        </AccessGuard>
      )}
    </EntityLoader>
  );
}
