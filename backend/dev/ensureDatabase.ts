/** Runs before `npm run dev`, where Expo's output would hide the error for an unreachable database. */
import { DEV_DATABASE_URL, ensureDatabaseOrExit } from './databases.js';

await ensureDatabaseOrExit(DEV_DATABASE_URL);
