/**
 * Logs name a request by its route pattern, because a path or query can be a secret, and keep only an error's own
 * text, because axios and pg errors carry the request's headers, body or row.
 */
export const loggerOptions = (level, stream) => ({
  level,
  stream,
  serializers: {
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
    err: ({ name, code, message, stack }) => ({ type: name, code, message, stack }),
  },
});
