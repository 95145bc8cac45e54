/** The photo adapter, with the image picker and manipulator mocked. */
import { expoPhotos } from '../../src/device/expo/expoPhotos';

jest.mock('expo-file-system', () => jest.requireActual('../support/mocks/expoFileSystem'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const picker = jest.requireMock('expo-image-picker');
const mockContext = {
  resize: jest.fn().mockReturnThis(),
  renderAsync: jest.fn(),
  release: jest.fn(),
};
const saveAsync = jest.fn().mockResolvedValue({ uri: '/cache/1.jpg', width: 1600, height: 1200 });
const ASSET = { uri: '/cache/original.heic' };

function setImageSize(width: number, height: number) {
  mockContext.renderAsync.mockResolvedValue({ width, height, saveAsync, release: jest.fn() });
}

beforeEach(() => {
  jest.clearAllMocks();
  setImageSize(4032, 3024);
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
});

it.each([
  [4032, 3024, { width: 1600 }],
  [3024, 4032, { height: 1600 }],
])(
  'resizes the longer edge of a %i x %i photo to 1600 pixels',
  async (width, height, expectedSize) => {
    setImageSize(width, height);

    await expoPhotos.pickPhotos('camera');

    expect(mockContext.resize).toHaveBeenCalledWith(expectedSize);
  },
);

it('encodes a small photo as JPEG without enlarging it', async () => {
  setImageSize(800, 600);

  const result = await expoPhotos.pickPhotos('camera');

  expect(mockContext.resize).not.toHaveBeenCalled();
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect(result).toMatchObject({ photos: [{ uri: '/cache/1.jpg', source: 'camera' }] });
});

it('returns at most maxCount library photos, without requesting a permission', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [ASSET, ASSET, ASSET],
  });

  const result = await expoPhotos.pickPhotos('library', 2);

  expect(result).toMatchObject({ photos: [{ source: 'library' }, { source: 'library' }] });
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

it('returns denied when the camera permission is refused', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await expoPhotos.pickPhotos('camera')).toEqual({ status: 'denied' });
});

it('returns denied when the camera rejects for a refused storage permission', async () => {
  const error = Object.assign(new Error('Rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' });
  picker.launchCameraAsync.mockRejectedValue(error);

  expect(await expoPhotos.pickPhotos('camera')).toEqual({ status: 'denied' });
});

it('returns cancelled when the camera is closed', async () => {
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotos.pickPhotos('camera')).toEqual({ status: 'cancelled' });
});

describe('recoverCameraPhoto', () => {
  it('compresses the pending photo', async () => {
    picker.getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [ASSET] });

    expect(await expoPhotos.recoverCameraPhoto()).toMatchObject({
      uri: '/cache/1.jpg',
      source: 'camera',
    });
  });

  it('returns null for a photo that was pending before the latest launch', async () => {
    picker.getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [ASSET] });

    await expoPhotos.pickPhotos('camera');

    expect(await expoPhotos.recoverCameraPhoto()).toBeNull();
  });
});
