/** Stops the shared server, which drops its database. */
export { stopTestServer as default } from './globalSetup';
