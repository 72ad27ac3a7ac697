export { foehnQuery, useFoehnForecast } from './useFoehnForecast';
