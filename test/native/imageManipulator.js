import { File } from 'expo-file-system';
import { cachedPicture } from './phoneFiles.js';

function manipulate(uri) {
  let { width, height } = JSON.parse(new File(uri).textSync());

  function resize(size) {
    const scale = size.width ? size.width / width : size.height / height;
    width = Math.round(width * scale);
    height = Math.round(height * scale);
  }

  async function renderAsync() {
    const size = { width, height };
    const saveAsync = async ({ format }) =>
      cachedPicture(`ImageManipulator/saved.${format}`, { ...size, format });
    return { ...size, saveAsync, release() {} };
  }

  return { resize, renderAsync, release() {} };
}

/** The native side of expo-image-manipulator, for the pictures that `cachedPicture` makes. */
export const imageManipulator = { manipulate };
