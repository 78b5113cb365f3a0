/** Many HTTP clients set a JSON content type on a PUT or DELETE with no body. */
export function acceptEmptyJsonBodies(app) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser(
    'application/json',
    {parseAs: 'string'},
    (request, body, done) =>
      body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}
