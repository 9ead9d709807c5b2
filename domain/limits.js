export const MAX_TEXT_LENGTH = 8000;
export const MAX_ITEMS = 40;
export const MAX_SERVINGS = 200;
export const MAX_ITEM_GRAMS = 50_000;
export const MAX_TITLE_LENGTH = 120;
export const MAX_IMAGE_BYTES = 2 * 1024 * 1024;
export const MAX_IMAGE_EDGE = 1024;
export const MAX_SHARE_BYTES = 64 * 1024;
