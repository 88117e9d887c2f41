import {resolve} from 'node:path';

// src/ and the bundle's dist/ lie equally deep, so these hold for both.
export const MIGRATIONS_DIR = resolve(import.meta.dirname, '../migrations');
export const BROWSER_APP_DIR = resolve(import.meta.dirname, '../../app/dist');
