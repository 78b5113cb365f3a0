import {ApiError} from './errors.js';

function rejectForm(request, body, done) {
  done(
    new ApiError(415, 'invalid_request', 'Send the body as application/json.'),
  );
}

/** Many HTTP clients set a JSON or form content type on a PUT with no body. */
export function acceptEmptyBodies(app) {
  const parsersByContentType = {
    'application/json': app.getDefaultJsonParser('error', 'error'),
    'application/x-www-form-urlencoded': rejectForm,
  };
  for (const [contentType, parseBody] of Object.entries(parsersByContentType)) {
    app.addContentTypeParser(
      contentType,
      {parseAs: 'string'},
      (request, body, done) =>
        body === '' ? done(null, undefined) : parseBody(request, body, done),
    );
  }
}
