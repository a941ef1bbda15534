import { attachmentsOf } from '@stockbook/device/attachments/read-attachments';
import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { openMediaFiles } from '@/platform/media-files';
import { testFarm } from '../../../../../test/support/test-farm';
import { press, renderApp } from '../../../test/render-app';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const HEIC = [0, 0, 0, 24];
const JPEG = [0xff, 0xd8, 0xff, 0xe0];

function picture(name, bytes, width, height) {
  const file = new File(Paths.cache, name);
  file.create();
  file.write(Uint8Array.from(bytes));
  return { uri: file.uri, width, height };
}

test('the camera needs permission, and a HEIC receipt is kept as a JPEG in the app’s own files', async () => {
  const { device, farmId, record } = await testFarm();
  const { id } = await record('2025-03-01', 'purchase', 20);
  await renderApp({
    device,
    path: `/reconcile/${id}`,
    openMediaFiles: () => openMediaFiles('account'),
  });

  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: false });
  await press('Take photo');
  expect(await screen.findByText(/may not use the camera/)).toBeVisible();

  const resize = jest.fn();
  const release = () => undefined;
  const saveAsync = async () => picture('converted.jpg', JPEG, 1920, 2560);
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ resize, release, renderAsync: async () => ({ saveAsync, release }) });
  jest.mocked(requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
  jest
    .mocked(launchCameraAsync)
    .mockResolvedValue({ assets: [picture('IMG_1.jpg', HEIC, 6048, 8064)] });
  await press('Take photo');
  expect(await screen.findByText('Waiting')).toBeVisible();

  const [{ mediaId, mediaType }] = await attachmentsOf(device, farmId, id);
  expect(mediaType).toBe('image/jpeg');
  expect(resize).toHaveBeenCalledWith({ height: 2560 });
  const kept = new File(Paths.document, 'media', 'account', farmId, mediaId);
  expect([...(await kept.bytes())]).toEqual(JPEG);
});
