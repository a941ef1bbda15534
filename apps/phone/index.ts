import '@expo/metro-runtime';
import '@/platform/jitless';
import { pressButtonInBackground } from '@/features/alarms/buttons';
import { backUpInBackground } from '@/features/backup/background-backup';
import { runInBackground } from '@/platform/background-task';
import { notifier } from '@/platform/notifier';
import { platformServices } from '@/services/platform-services';
import { start } from '@/start';

runInBackground('backup', () => backUpInBackground(platformServices));
notifier.onResponseInBackground?.((response) =>
  pressButtonInBackground(platformServices, response),
);
start(platformServices);
