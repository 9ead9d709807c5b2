import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfPresent } from './deleteIfPresent.js';
import { downloadBytes } from './downloadBytes.js';
import { newId } from './newId.js';
import { pickPhoto } from './pickPhoto.js';
import { shrinkPhoto } from './shrinkPhoto.js';

// Where Expo's libraries leave a picture that was taken or picked, and then never kept.
const CACHE_FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator'];

const folder = () => new Directory(Paths.document, 'photos');
const fileNamed = (name) => new File(folder(), name);

/** Stores a shrunk copy of a temporary picture, deletes that picture, and resolves to a name. */
async function keep(temporaryUri) {
  const name = `${newId()}.jpg`;
  const shrunk = new File(await shrinkPhoto(temporaryUri));
  folder().create({ idempotent: true });
  await shrunk.move(fileNamed(name));
  deleteIfPresent(new File(temporaryUri));
  return name;
}

async function download(url) {
  const temporary = new File(Paths.cache, newId());
  try {
    temporary.write(await downloadBytes(url));
    return await keep(temporary.uri);
  } finally {
    deleteIfPresent(temporary);
  }
}

async function removeAll() {
  deleteIfPresent(folder());
  CACHE_FOLDERS.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name)));
}

/** Photos and meal images. They go by name, because iOS moves the app's folder at an update. */
export const photos = {
  pick: pickPhoto,
  keep,
  download,
  read: async (name) => fileNamed(name).base64(),
  uri: (name) => fileNamed(name).uri,
  remove: async (name) => deleteIfPresent(fileNamed(name)),
  removeAll,
};
