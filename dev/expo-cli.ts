import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

export const PHONE_FOLDER = fileURLToPath(new URL('../apps/phone/', import.meta.url));
export const EXPO_CLI = createRequire(PHONE_FOLDER).resolve('expo/bin/cli');
export const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
