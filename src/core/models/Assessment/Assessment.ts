export { siteForecastsQuery, useStationForecast } from './siteForecastQueries';
export { useAssessmentInputs } from './useAssessmentInputs';
export { useRepresentativeStation } from './useRepresentativeStation';
