import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/Callout';
import { ResourceStatusNotice } from '@/components/states/ResourceStatusNotice';

import type { UncheckedSource } from '../../hooks/useNearbyHazards';

/** Draws nothing while the source is loading. */
export function UncheckedSourceNotice({ source: { id, state } }: { source: UncheckedSource }) {
  const { t } = useTranslation('airspace');
  const title = t(`unchecked.${id}`);
  if (state.status === 'offline') {
    const message = t(id === 'federalAreas' ? 'unchecked.needsConnection' : 'unchecked.notStored');
    return <Callout tone="warning" icon="wifi-off" title={title} message={message} />;
  }
  return <ResourceStatusNotice state={state} hasData={false} errorTitle={title} />;
}
