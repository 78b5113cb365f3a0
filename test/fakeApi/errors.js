export function createError(statusCode, code, message) {
  return Object.assign(new Error(message), {statusCode, code});
}

export function assertValid(errorMessage) {
  if (errorMessage) {
    throw createError(400, 'invalid_input', errorMessage);
  }
}

export function getById(records, id, resourceName) {
  const record = records.find(candidate => candidate.id === id);
  if (!record) {
    throw createError(
      404,
      'not_found',
      `This ${resourceName} isn’t available.`,
    );
  }
  return record;
}
