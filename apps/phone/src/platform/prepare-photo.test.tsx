import { ImageManipulator } from 'expo-image-manipulator';
import { preparePhoto } from './prepare-photo';

// Each picture's address is its size in bytes.
jest.mock('./read-picked', () => ({
  readPicked: async (uri) => Object.assign(new Uint8Array(Number(uri)), [0xff, 0xd8]),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

test.each([
  ['a camera photo is shrunk', 4e6, 4032, 'usual', 0.3, [2560, 1.1]],
  ['a photo of grass is shrunk further', 9e6, 4032, 'usual', 0.7, [2048, 1.1]],
  ['a small file is kept', 1e6, 5712, 'usual', 0.3, [5712, 1]],
  ['a picture of the farm is kept', 4e6, 4032, 'fine', 0.3, [4032, 4]],
  ['more pixels than Android can draw are shrunk', 1e6, 8160, 'fine', 0.3, [4096, 3]],
])('%s', async (_, size, width, detail, bytesPerPixel, expected) => {
  const release = () => undefined;
  let side;
  const saveAsync = async ({ compress }) => {
    const height = side * 0.75;
    return { uri: `${Math.round(side * height * bytesPerPixel * compress)}`, width: side, height };
  };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({
    resize: (to) => (side = to.width),
    release,
    renderAsync: async () => ({ saveAsync, release }),
  });

  const photo = await preparePhoto({ uri: `${size}`, width, height: width * 0.75 }, detail);
  expect([photo.width, Math.round(photo.bytes.length / 1e5) / 10]).toEqual(expected);
});
