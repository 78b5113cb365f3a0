import {
  isDataException,
  isForeignKeyViolation,
  isTransientDatabaseError,
} from './database.js';
import {
  ApiError,
  InvalidInputError,
  NotFoundError,
  TooLargeError,
} from './errors.js';

function describeValidationError({validation, validationContext}) {
  const [{instancePath, keyword, message, params}] = validation;
  if (keyword === 'required') {
    return `“${params.missingProperty}” is missing.`;
  }
  const fieldName = instancePath.slice(1) || validationContext;
  const isReadable = /^(type|min|max)/.test(keyword);
  return `“${fieldName}” ${isReadable ? message.toLowerCase() : 'isn’t valid'}.`;
}

function convertToApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.validation) {
    return new InvalidInputError(describeValidationError(error));
  }
  if (isDataException(error)) {
    return new InvalidInputError(
      'That contains a character or number that can’t be saved.',
    );
  }
  if (isForeignKeyViolation(error)) {
    return new NotFoundError('item');
  }
  if (error.statusCode === 413) {
    return new TooLargeError('That is too large to send.');
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'invalid_request', error.message);
  }
  if (isTransientDatabaseError(error)) {
    return new ApiError(
      503,
      'unavailable',
      'Spritzfolk is unavailable right now. Try again in a moment.',
    );
  }
  return new ApiError(
    500,
    'internal_error',
    'Something went wrong on our side. Try again.',
  );
}

export function handleError(error, request, reply) {
  const {statusCode, code, message} = convertToApiError(error);
  if (statusCode >= 500) {
    request.log.error({err: error.cause ?? error}, 'request failed');
  }
  reply.code(statusCode).type('application/json').send({code, message});
}

export function handleUnknownRoute() {
  throw new NotFoundError('page');
}
