import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ScrollScreen } from '@/components/screen/ScrollScreen';
import { TabHeader } from '@/components/screen/TabHeader';
import { EmptyState } from '@/components/states/EmptyState';
import type { TabScreenProps } from '@/core/navigation/routes';
import { WhereToFly } from '@/features/Assessment/components/WhereToFly';
import { PositionPicker } from '@/features/LiveMap/components/PositionPicker';

import { LocationField } from '../components/LocationField';
import { LocationShortcuts } from '../components/LocationShortcuts';
import { OutlookCard } from '../components/OutlookCard';
import { PositionFailureNotice } from '../components/PositionFailureNotice';
import { SiteSearchResults } from '../components/SiteSearchResults';
import { useLinkedSite } from '../hooks/useLinkedSite';
import { useLocationChooser } from '../hooks/useLocationChooser';
import { useOutlookLocation } from '../hooks/useOutlookLocation';
import { useSelectedDate } from '../hooks/useSelectedDate';

export function OutlookScreen(screenProps: TabScreenProps<'Outlook'>) {
  const { t } = useTranslation(['outlook', 'common']);
  const location = useOutlookLocation();
  const chooser = useLocationChooser();
  const [selectedDate, selectDate] = useSelectedDate();
  useLinkedSite(screenProps, chooser.chooseSite);

  function renderContent() {
    if (chooser.query?.trim()) {
      return <SiteSearchResults query={chooser.query} onSelect={chooser.chooseSite} />;
    }
    if (chooser.query !== null) {
      return <LocationShortcuts chooser={chooser} />;
    }
    if (!location) {
      return (
        <>
          <Card>
            <EmptyState icon="sun" title={t('firstUse.title')} message={t('firstUse.message')} />
          </Card>
          <LocationShortcuts chooser={chooser} />
        </>
      );
    }
    return (
      <>
        <OutlookCard position={location.position} selectedDate={selectedDate} onSelectDate={selectDate} />
        <WhereToFly origin={location.position} date={selectedDate} />
      </>
    );
  }

  return (
    <ScrollScreen isRefreshable header={<TabHeader title={t('common:tabs.outlook')} />}>
      <LocationField locationName={location?.name ?? ''} chooser={chooser} />
      {chooser.positionFailure && <PositionFailureNotice failure={chooser.positionFailure} />}
      {renderContent()}
      {chooser.isPickerOpen && (
        <PositionPicker
          title={t('search.pickOnMap')}
          initialPosition={location?.position ?? null}
          onConfirm={chooser.choosePosition}
          onCancel={chooser.closeChooser}
        />
      )}
    </ScrollScreen>
  );
}
