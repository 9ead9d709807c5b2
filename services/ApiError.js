/** `code` is one of the server's error codes, or `unreachable`, or `cancelled`. */
export class ApiError extends Error {
  constructor(code) {
    super(`The request failed: ${code}`);
    this.code = code;
  }
}
