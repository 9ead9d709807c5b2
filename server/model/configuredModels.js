import { createChatModel } from './createChatModel.js';
import { createImageModel } from './createImageModel.js';

/** The real `model` and `imageModel`. One that has no address in the settings is undefined. */
export function configuredModels(settings) {
  const provider = (prefix) => ({
    url: settings[`${prefix}_URL`],
    name: settings[`${prefix}_NAME`],
    key: settings[`${prefix}_KEY`],
    options: settings[`${prefix}_OPTIONS`],
  });
  return {
    model: settings.MODEL_URL && createChatModel(provider('MODEL')),
    imageModel: settings.IMAGE_MODEL_URL && createImageModel(provider('IMAGE_MODEL')),
  };
}
