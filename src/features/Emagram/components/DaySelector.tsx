import type { IsoDate } from '@favonio/domain';

import { SegmentedControl } from '@/components/SegmentedControl';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';

interface DaySelectorProps {
  dates: IsoDate[];
  selectedDate: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export function DaySelector({ dates, selectedDate, onSelect }: DaySelectorProps) {
  const { formatDayName } = useFormatters();
  const today = useToday();
  const options = dates.map((date) => ({ value: date, label: formatDayName(date, today, 'longWeekday') }));
  return <SegmentedControl options={options} selectedValue={selectedDate} onSelect={onSelect} />;
}
