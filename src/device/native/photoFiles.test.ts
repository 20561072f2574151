import { downloadFile, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import { photoFiles } from './photoFiles';

const { default: ReactNativeFormData } = jest.requireActual(
  'react-native/Libraries/Network/FormData',
);

const DOWNLOAD = {
  url: 'https://shirafu.example/media/a.jpg',
  headers: { Authorization: 'Bearer token' },
  fileName: 'a.jpg',
};
const mockPaths = new Set();

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/documents',
  mkdir: jest.fn(),
  downloadFile: jest.fn(),
  exists: async path => mockPaths.has(path),
  readdir: async directory =>
    [...mockPaths]
      .filter(path => path.startsWith(directory))
      .map(path => path.slice(directory.length + 1)),
  unlink: jest.fn(async path => {
    if (!mockPaths.delete(path)) throw new Error('File does not exist');
  }),
  moveFile: async (sourcePath, destinationPath) => {
    if (mockPaths.has(destinationPath)) throw new Error('File exists');
    if (!mockPaths.delete(sourcePath)) throw new Error('File does not exist');
    mockPaths.add(destinationPath);
  },
}));

async function savePhoto(fileName) {
  mockPaths.add('/tmp/capture.jpg');
  await photoFiles.savePhoto('/tmp/capture.jpg', fileName);
}

function mockDownload(getResult) {
  jest.mocked(downloadFile).mockImplementation(options => {
    mockPaths.add(options.toFile);
    return { promise: getResult(options) };
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPaths.clear();
});

describe('savePhoto', () => {
  it('moves the temporary file', async () => {
    await savePhoto('a.jpg');

    expect([...mockPaths]).toEqual(['/documents/photos/a.jpg']);
  });

  it('excludes the directory from iCloud backups', async () => {
    await savePhoto('a.jpg');

    expect(mkdir).toHaveBeenCalledWith('/documents/photos', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  it('replaces a file of the same name', async () => {
    await savePhoto('a.jpg');
    await savePhoto('a.jpg');

    expect(await photoFiles.listPhotos()).toEqual(['a.jpg']);
  });
});

describe('appendPhoto', () => {
  it("produces a JPEG file part in React Native's FormData", async () => {
    const formData = new ReactNativeFormData();
    await savePhoto('a.jpg');

    await photoFiles.appendPhoto(formData, 'photo', 'a.jpg');

    expect(formData.getParts()).toMatchObject([
      {
        uri: 'file:///documents/photos/a.jpg',
        headers: {
          'content-disposition': 'form-data; name="photo"; filename="a.jpg"',
          'content-type': 'image/jpeg',
        },
      },
    ]);
  });

  it('rejects if the file does not exist', async () => {
    await expect(
      photoFiles.appendPhoto(new ReactNativeFormData(), 'photo', 'a.jpg'),
    ).rejects.toThrow('fileName=a.jpg');
  });
});

describe('downloadPhoto', () => {
  it('sends the request headers', async () => {
    mockDownload(async () => ({ statusCode: 200 }));

    await photoFiles.downloadPhoto(DOWNLOAD);

    expect(downloadFile).toHaveBeenCalledWith(
      expect.objectContaining({
        fromUrl: DOWNLOAD.url,
        headers: DOWNLOAD.headers,
      }),
    );
  });

  it.each([
    [200, ['a.jpg']],
    [401, []],
  ])(
    'after status %i keeps the files %j',
    async (statusCode, expectedFileNames) => {
      mockDownload(async () => ({ statusCode }));

      expect(await photoFiles.downloadPhoto(DOWNLOAD)).toEqual({ statusCode });
      expect(await photoFiles.listPhotos()).toEqual(expectedFileNames);
    },
  );

  it('deletes the truncated file of an interrupted Android download', async () => {
    mockDownload(() => Promise.reject(new Error('Connection reset')));

    await expect(photoFiles.downloadPhoto(DOWNLOAD)).rejects.toThrow(
      'Connection reset',
    );
    expect(await photoFiles.listPhotos()).toEqual([]);
  });

  it('rejects if iOS suspends an interrupted download for resumption', async () => {
    mockDownload(options => new Promise(() => options.resumable()));

    await expect(photoFiles.downloadPhoto(DOWNLOAD)).rejects.toThrow(
      'interrupted',
    );
  });
});

describe('deletePhoto', () => {
  it('succeeds if the file does not exist', async () => {
    await expect(photoFiles.deletePhoto('a.jpg')).resolves.toBeUndefined();
  });

  it('rejects if the file remains', async () => {
    await savePhoto('a.jpg');
    jest.mocked(unlink).mockRejectedValueOnce(new Error('EACCES'));

    await expect(photoFiles.deletePhoto('a.jpg')).rejects.toThrow('EACCES');
  });
});
