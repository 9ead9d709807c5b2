/** An error that callers tell apart from others by its `code`. */
export function codedError(code, message, cause) {
  return Object.assign(new Error(message, { cause }), { code });
}
