import { setting } from '@stockbook/device/store/settings';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { notifier } from '@/platform/notifier';
import { useDevice } from '@/services/device';
import { useWatched } from '@/services/signal';
import { Banner } from '@/ui/banner';
import { askPermission, permission } from './alarm-state';

/** The app cannot read Android's switch, so it offers it until the user has been there. */
const sawExactAlarmSetting = setting<true>('sawExactAlarmSetting');

function ExactAlarmNotice({ open }: { open: () => Promise<unknown> }): ReactElement | null {
  const { store } = useDevice();
  const { data: seen, refetch } = useQuery({
    queryKey: ['saw-exact-alarm-setting'],
    queryFn: async () => (await store.read((sql) => sawExactAlarmSetting.read(sql))) ?? false,
  });
  if (seen !== false) return null;
  const visit = async (): Promise<void> => {
    await open();
    await store.write((sql) => sawExactAlarmSetting.write(sql, true));
    await refetch();
  };
  return (
    <Banner
      inset
      status="attention"
      icon="alarm"
      title="Alarms may ring late"
      message="Android holds them back until you allow “Alarms & reminders” for Stock Book."
      action={{ label: 'Allow exact alarms', onPress: visit }}
    />
  );
}

/** Whatever stands between an alarm and the user, with the way to put it right. */
export function DeliveryNotice(): ReactElement | null {
  const standing = useWatched(permission);
  const { openSettings, openExactAlarmSetting } = notifier;
  if (!standing) return null;
  if (standing === 'granted')
    return openExactAlarmSetting ? <ExactAlarmNotice open={openExactAlarmSetting} /> : null;
  const allow = standing === 'askable' ? askPermission : openSettings;
  return (
    <Banner
      inset
      status="attention"
      icon="bell-off-outline"
      title="Alarms will only show inside the app"
      message={`Notifications are off for Stock Book.${allow ? '' : ' Allow them in this browser’s site settings.'}`}
      action={allow && { label: 'Allow notifications', onPress: allow }}
    />
  );
}

export const BROWSER_NOTE = notifier.ringsWhileClosed
  ? undefined
  : 'In a browser, alarms ring only while Stock Book is open.';
