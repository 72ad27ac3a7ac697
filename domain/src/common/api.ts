export const FUNCTIONS_REGION = 'europe-west6';

/** Response header with the backend's time in milliseconds since the Unix epoch. */
export const SERVER_TIME_HEADER = 'X-Server-Time';
