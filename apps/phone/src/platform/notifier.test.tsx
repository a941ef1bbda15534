import { system } from '../../test/stand-ins/notifications';
import { notifier } from './notifier';

test.each(['done', 'snooze'])('an alarm leaves the tray when %s is pressed', (action) => {
  const data = { farmId: 'farm', alarmId: 'alarm' };
  const listener = jest.fn();
  const stop = notifier.onResponse(listener);
  system.tap({ identifier: 'ring', content: { data } }, action);
  stop();

  expect(listener).toHaveBeenCalledWith({ ...data, action });
  expect([...system.leftInTray]).toEqual([]);
});
