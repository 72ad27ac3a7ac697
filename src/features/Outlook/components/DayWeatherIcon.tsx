import { getDayWeather, type DayWeather, type OutlookDay } from '@favonio/domain';

import { Icon, type IconName } from '@/components/Icon';
import { useThemeColors } from '@/hooks/useThemeColors';
import { useWeatherChartColors } from '@/hooks/useWeatherChartColors';

export function DayWeatherIcon({ day }: { day: OutlookDay }) {
  const colors = useThemeColors();
  const chartColors = useWeatherChartColors();
  const icons: Record<DayWeather, { name: IconName; fixedColor: string }> = {
    rain: { name: 'cloud-rain', fixedColor: colors.chartPrecipitation },
    strongWind: { name: 'wind', fixedColor: colors.error },
    showers: { name: 'cloud-drizzle', fixedColor: colors.chartPrecipitation },
    sunny: { name: 'sun', fixedColor: chartColors.sunshineIcon },
    cloudy: { name: 'cloud', fixedColor: chartColors.cloudOutline },
    unknown: { name: 'help-circle', fixedColor: colors.textSecondary },
  };
  return <Icon size={22} {...icons[getDayWeather(day)]} />;
}
