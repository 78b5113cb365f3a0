export function createLoggerOptions(level) {
  return {
    level,
    serializers: {
      // An allowlist: pg errors carry row values and the connection's settings.
      err: ({name, code, message, stack}) => ({name, code, message, stack}),
    },
  };
}

/** Logs the route pattern, because a URL can hold search text or a media key. */
export async function logResponse(request, reply) {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      userId: request.scope?.viewer?.id,
    },
    'request',
  );
}
