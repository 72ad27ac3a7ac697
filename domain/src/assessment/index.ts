export * from './siteForecasts';
