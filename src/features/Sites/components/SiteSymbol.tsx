import type { Site } from '@favonio/domain';

import { Icon } from '@/components/Icon';
import { IconDisc } from '@/components/IconDisc';

import { siteStatusStyles } from '../siteStatusStyles';
import { OrientationRose } from './OrientationRose';

/** A take-off's small rose or a landing's flag, grey if the site is out of use. */
export function SiteSymbol({ site }: { site: Site }) {
  const { isOutOfUse } = siteStatusStyles[site.status];
  if (site.type === 'takeoff') {
    return <OrientationRose variant="small" orientations={site.orientations} isClosed={isOutOfUse} />;
  }
  return (
    <IconDisc background={isOutOfUse ? 'surfaceMuted' : 'infoContainer'}>
      <Icon name="flag" color={isOutOfUse ? 'textSecondary' : 'infoText'} />
    </IconDisc>
  );
}
