import '@expo/metro-runtime';
import { platformServices } from '@/services/platform-services';
import { start } from '@/start';

start(platformServices);
