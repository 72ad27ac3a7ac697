import type { Site } from '@favonio/domain';

import { Icon } from '@/components/Icon';
import { IconDisc } from '@/components/IconDisc';

import { OrientationRose } from './OrientationRose';

/** A take-off's small rose or a landing's flag, grey if the site is out of use. */
export function SiteSymbol({ site }: { site: Site }) {
  const isClosed = site.status === 'closed' || site.status === 'retired';
  if (site.type === 'takeoff') {
    return <OrientationRose variant="small" orientations={site.orientations} isClosed={isClosed} />;
  }
  return (
    <IconDisc background={isClosed ? 'surfaceMuted' : 'infoContainer'}>
      <Icon name="flag" color={isClosed ? 'textSecondary' : 'infoText'} />
    </IconDisc>
  );
}
