import { NativeModules } from 'react-native';

// The SDK's JavaScript is the real one. These two stand where its native code would.
const mockNative = () => {
  const calls = {};
  return new Proxy(calls, { get: (_, name) => (calls[name] ??= jest.fn(async () => undefined)) });
};
NativeModules.DdSdk = mockNative();
NativeModules.DdRum = mockNative();

test('Datadog’s native side is told of views and faults, and none of their words', async () => {
  const { startRum } = jest.requireActual('./phone-rum');
  const { DdSdk, DdRum } = NativeModules;
  const crashed = new Promise((resolve) => ErrorUtils.setGlobalHandler(resolve));
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const settings = { clientToken: 'pub1', applicationId: 'app1', site: 'ap2.datadoghq.com' };
  const monitor = await startRum('stockbook-app', settings);

  monitor.showView('/records/[id]');
  monitor.reportError(new RangeError('ann@farm.test', { cause: new Error('Test Hills') }));
  console.error('Could not save Test Hills');
  ErrorUtils.getGlobalHandler()(new TypeError('Code 123456 for Test Hills'), true);
  await crashed;

  expect(DdSdk.initialize.mock.calls[0][0]).toMatchObject({
    site: 'AP2',
    rumConfiguration: { nativeCrashReportEnabled: false, nativeInteractionTracking: false },
  });
  expect(DdRum.startView.mock.calls[0][1]).toBe('/records/[id]');
  const errors = DdRum.addError.mock.calls;
  expect(errors.map(([message]) => message)).toEqual(['RangeError', 'TypeError']);
  expect(errors[1][2]).toContain('phone-rum.test.tsx');
  expect(errors[1][3]).toMatchObject({ '_dd.error.is_crash': true });
  expect(JSON.stringify(errors)).not.toMatch(/ann@|Test Hills|Code 123456/);
});
