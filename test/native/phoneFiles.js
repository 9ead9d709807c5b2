import { Directory, File, Paths } from 'expo-file-system';

// Under Jest, expo-file-system keeps its files in memory.

export function writeFile(file, content) {
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

export function filesUnder(folder) {
  return folder.list().flatMap((entry) => (entry instanceof Directory ? filesUnder(entry) : entry));
}

export function emptyThePhone() {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
}

/** A picture in the cache. Its content is its description, as JSON. */
export function cachedPicture(path, description) {
  return writeFile(new File(Paths.cache, path), JSON.stringify(description));
}
