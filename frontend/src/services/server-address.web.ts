/** The backend serves the web app, so they share an origin. */
export const SERVER_URL: string = window.location.origin;
