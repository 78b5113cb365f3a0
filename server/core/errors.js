/** An error whose `code` and `message` are sent to the client. */
export class ApiError extends Error {
  constructor(statusCode, code, message, options) {
    super(message, options);
    this.statusCode = statusCode;
    this.code = code;
  }
}

export class InvalidInputError extends ApiError {
  constructor(message) {
    super(400, 'invalid_input', message);
  }
}

export class NotFoundError extends ApiError {
  constructor(resourceName) {
    super(404, 'not_found', `This ${resourceName} isn’t available.`);
  }
}

export class TooLargeError extends ApiError {
  constructor(message) {
    super(413, 'too_large', message);
  }
}

/** Takes the result of a `validate*` rule: an error message, or null. */
export function assertValid(errorMessage) {
  if (errorMessage) {
    throw new InvalidInputError(errorMessage);
  }
}
