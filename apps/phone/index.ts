import '@expo/metro-runtime';
import '@/platform/jitless';
import { backUpInBackground } from '@/features/backup/background-backup';
import { runInBackground } from '@/platform/background-task';
import { platformServices } from '@/services/platform-services';
import { start } from '@/start';

runInBackground('backup', () => backUpInBackground(platformServices));
start(platformServices);
