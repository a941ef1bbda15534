import { ImageManipulator } from 'expo-image-manipulator';
import { preparePhoto } from './prepare-photo';

jest.mock('./read-picked', () => ({ readPicked: async () => Uint8Array.of(0xff, 0xd8) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

test('a small file is shrunk only if it has more pixels than Android can draw', async () => {
  const resize = jest.fn();
  const release = () => undefined;
  const saveAsync = async () => ({ uri: 'shrunk.jpg', width: 4096, height: 3072 });
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue({ resize, release, renderAsync: async () => ({ saveAsync, release }) });

  expect((await preparePhoto({ uri: '24.jpg', width: 5712, height: 4284 })).width).toBe(5712);
  expect((await preparePhoto({ uri: '50.jpg', width: 8160, height: 6120 }, 'fine')).width).toBe(
    4096,
  );
  expect(resize.mock.calls).toEqual([[{ width: 4096 }]]);
});
