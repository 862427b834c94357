import { INITIAL_SCHEMA } from './001_initial_schema';

/** The script at index N takes the database from version N to N + 1. Never edit a released one. */
export const MIGRATIONS = [INITIAL_SCHEMA];
