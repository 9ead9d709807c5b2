import { MAX_IMAGE_EDGE, MAX_ITEMS, MAX_TEXT_LENGTH } from '@bilberry/domain/limits.js';

const MESSAGES = {
  invalidRequest: 'The request is not well formed. Send JSON as application/json.',
  emptyText: 'Type a food, a meal or a recipe.',
  textTooLong: `The text is longer than ${MAX_TEXT_LENGTH} characters.`,
  invalidImage: `The image must be a JPEG of at most ${MAX_IMAGE_EDGE} px, in base64.`,
  forbidden: 'The token is missing, wrong or expired.',
  notFound: 'There is nothing at this address.',
  shareGone: 'This share is no longer available.',
  tooLarge: 'The request is too large.',
  tooManyItems: `There are more than ${MAX_ITEMS} foods. Analyse them in parts.`,
  linkOnly: 'Links are not opened. Paste the ingredients instead.',
  noFood: 'No food detected.',
  noSafeMeal: 'No recipe passed the checks for this profile.',
  noRecipe: 'The model has no recipe for this country and profile.',
  rateLimited: 'Too many requests. Try again in a minute.',
  dailyLimit: 'The limit for today has been reached. Try again tomorrow.',
  internal: 'Something went wrong on the server.',
  unreadableReply: "The model's reply could not be read.",
  busy: 'The model is not available right now.',
  sharesUnavailable: 'Sharing is not available right now.',
  timeout: 'The model took too long.',
};

/**
 * A failure with a code from `ERROR_STATUS`. The caller sees `message`. `detail` goes only to the
 * log, so it must hold nothing that a user or a model wrote.
 */
export class ApiError extends Error {
  constructor(code, { message = MESSAGES[code], detail } = {}) {
    super(message);
    this.code = code;
    this.detail = detail;
  }
}
