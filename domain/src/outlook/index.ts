export * from './getDayWeather';
export * from './outlookForecast';
