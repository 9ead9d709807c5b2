import { ApiError } from '../ApiError.js';
import { parseReply } from './parseReply.js';
import { postToProvider } from './postToProvider.js';

const NO_IMAGE =
  'The reply held no base64 image. IMAGE_MODEL_OPTIONS may need {"response_format":"b64_json"}.';

/** An image model behind an OpenAI-compatible provider: `{ url, name, key, options }`. */
export function createImageModel(provider) {
  return {
    async draw(prompt, { signal }) {
      const body = { size: '1024x1024', ...provider.options, model: provider.name, prompt, n: 1 };
      const reply = await postToProvider(provider, '/images/generations', body, signal);
      const image = parseReply(reply)?.data?.[0]?.b64_json;
      if (typeof image !== 'string') throw new ApiError('unreadableReply', { detail: NO_IMAGE });
      return Buffer.from(image, 'base64');
    },
  };
}
