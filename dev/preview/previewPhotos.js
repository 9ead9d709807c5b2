import { newId } from '../../services/newId.js';
import { pickPhoto } from '../../services/pickPhoto.js';
import { shrinkPhoto } from '../../services/shrinkPhoto.js';

const PREFIX = 'photo-';

async function dataUrlOf(uri) {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.readAsDataURL(blob);
  });
}

async function keep(uri) {
  const name = PREFIX + newId();
  localStorage.setItem(name, await dataUrlOf(await shrinkPhoto(uri)));
  return name;
}

/** Photo files, as entries in the browser's local storage. */
export const previewPhotos = {
  pick: pickPhoto,
  keep,
  download: keep,
  uri: (name) => localStorage.getItem(name),
  read: async (name) => localStorage.getItem(name).split(',')[1],
  remove: async (name) => localStorage.removeItem(name),
  async removeAll() {
    const names = Object.keys(localStorage).filter((key) => key.startsWith(PREFIX));
    names.forEach((name) => localStorage.removeItem(name));
  },
};
