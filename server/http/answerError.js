import { ERROR_STATUS } from '@bilberry/domain/errorCodes.js';
import { ApiError } from '../ApiError.js';

function toApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const [{ instancePath, message }] = error.validation;
    const field = instancePath.slice(1).replaceAll('/', '.') || 'body';
    return new ApiError('invalidRequest', { message: `${field}: ${message}` });
  }
  if (error.statusCode === ERROR_STATUS.tooLarge) return new ApiError('tooLarge');
  return new ApiError(error.statusCode < 500 ? 'invalidRequest' : 'internal');
}

/** Answers every failure as `{ code, message }`. */
export function answerError(error, request, reply) {
  const { code, message, detail } = toApiError(error);
  if (code === 'internal') request.log.error({ err: error }, 'Unexpected error');
  if (detail) request.log.warn({ code }, detail);
  return reply.code(ERROR_STATUS[code]).send({ code, message });
}
