export { createOutlookQuery, createProfileQuery, useOutlookForecast, useProfileForecast } from './pointForecastHooks';
