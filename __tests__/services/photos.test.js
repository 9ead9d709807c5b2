import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { photos } from '../../services/photos.js';
import { cachedPicture, emptyThePhone, filesUnder } from '../../test/native/phoneFiles.js';

jest.mock('expo-crypto', () => jest.requireActual('../../test/native/expoCrypto.js').expoCrypto);
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: jest.requireActual('../../test/native/imageManipulator.js').imageManipulator,
}));

function aCameraPhoto(size = { width: 4032, height: 3024 }) {
  return cachedPicture('Camera/taken.heic', { ...size, format: 'heic' }).uri;
}

const pictureNamed = (name) => new File(photos.uri(name)).json();

beforeEach(emptyThePhone);

describe('pick', () => {
  test('gives the uri of the chosen picture', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///a' }] });

    expect(await photos.pick()).toBe('file:///a');
  });

  test('gives null when the user closes the gallery', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await photos.pick()).toBeNull();
  });
});

describe('keep', () => {
  test.each([
    [4032, 3024, 1024, 768],
    [3024, 4032, 768, 1024],
    [2000, 2000, 1024, 1024],
    [640, 480, 640, 480],
  ])('stores %i × %i as a JPEG of %i × %i', async (takenWidth, takenHeight, width, height) => {
    const name = await photos.keep(aCameraPhoto({ width: takenWidth, height: takenHeight }));

    expect(await pictureNamed(name)).toEqual({ width, height, format: 'jpeg' });
  });

  test("resolves to the name of a file in the app's own folder", async () => {
    const name = await photos.keep(aCameraPhoto());

    expect(filesUnder(Paths.document).map((file) => file.name)).toEqual([name]);
  });

  test('leaves no copy in the cache', async () => {
    await photos.keep(aCameraPhoto());

    expect(filesUnder(Paths.cache)).toEqual([]);
  });
});

test('read gives a kept photo as base64', async () => {
  const name = await photos.keep(aCameraPhoto());

  expect(JSON.parse(atob(await photos.read(name)))).toMatchObject({ width: 1024 });
});

describe('download', () => {
  const IMAGE_URL = 'https://api.example.com/images/1';

  function serverWill(act) {
    globalThis.XMLHttpRequest = class {
      open() {}
      send = () => act(this);
    };
  }

  function serverAnswers({ status = 200, body, afterMs = 0 }) {
    serverWill((request) => {
      if (afterMs >= request.timeout) return request.ontimeout();
      Object.assign(request, { status, response: new TextEncoder().encode(body).buffer });
      request.onload();
    });
  }

  test('stores the image shrunk, like a photo', async () => {
    serverAnswers({ body: JSON.stringify({ width: 2048, height: 2048, format: 'png' }) });

    const name = await photos.download(IMAGE_URL);

    expect(await pictureNamed(name)).toEqual({ width: 1024, height: 1024, format: 'jpeg' });
  });

  test('waits two minutes for the image to be drawn', async () => {
    serverAnswers({ body: JSON.stringify({ width: 512, height: 512 }), afterMs: 120_000 });

    await expect(photos.download(IMAGE_URL)).resolves.toMatch(/\.jpg$/);
  });

  test('rejects an answer other than 200', async () => {
    serverAnswers({ status: 410, body: '{}' });

    await expect(photos.download(IMAGE_URL)).rejects.toThrow(/410/);
  });

  test('rejects when the connection drops', async () => {
    serverWill((request) => request.onerror());

    await expect(photos.download(IMAGE_URL)).rejects.toThrow(/failed/);
  });

  test('rejects when the server never answers', async () => {
    serverAnswers({ afterMs: Infinity });

    await expect(photos.download(IMAGE_URL)).rejects.toThrow(/timed out/);
  });

  test('keeps nothing of an answer that is not a picture', async () => {
    serverAnswers({ body: '<html>Sign in to this network</html>' });

    await expect(photos.download(IMAGE_URL)).rejects.toThrow();

    expect([...filesUnder(Paths.cache), ...filesUnder(Paths.document)]).toEqual([]);
  });
});

describe('removing', () => {
  test('remove deletes only the named photo', async () => {
    const removed = await photos.keep(aCameraPhoto());
    const kept = await photos.keep(aCameraPhoto());

    await photos.remove(removed);

    expect(filesUnder(Paths.document).map((file) => file.name)).toEqual([kept]);
  });

  test('remove accepts a photo that is already gone', async () => {
    await expect(photos.remove('gone.jpg')).resolves.toBeUndefined();
  });

  test('removeAll also deletes pictures that were taken and never kept', async () => {
    await photos.keep(aCameraPhoto());
    aCameraPhoto();

    await photos.removeAll();

    expect([...filesUnder(Paths.cache), ...filesUnder(Paths.document)]).toEqual([]);
  });
});
