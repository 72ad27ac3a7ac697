import type { Site } from '@favonio/domain';
import { useEffect, useEffectEvent } from 'react';

import { useSites } from '@/core/models/Site/Site';
import type { TabScreenProps } from '@/core/navigation/routes';

/** Reports the site of the `siteId` parameter, then removes the parameter so that it does not undo a later choice. */
export function useLinkedSite({ route, navigation }: TabScreenProps<'Outlook'>, onLink: (site: Site) => void): void {
  const siteId = route.params?.siteId;
  const linkedSite = useSites().data?.find((site) => site.id === siteId);
  const handleLink = useEffectEvent(onLink);

  useEffect(() => {
    if (linkedSite) {
      handleLink(linkedSite);
      navigation.setParams({ siteId: undefined });
    }
  }, [linkedSite, navigation]);
}
