/** A refusal, sent as `{ code }` with the given HTTP status. The app shows the text at `errors.<code>`. */
export class ApiError extends Error {
  constructor(statusCode, code) {
    super(code);
    this.statusCode = statusCode;
    this.code = code;
  }
}

const CODE_BY_STATUS = { 404: "not_found", 413: "too_large", 429: "rate_limited" };

export function sendError(error, request, reply) {
  const status = error.statusCode;
  if (error instanceof ApiError) return reply.code(status).send({ code: error.code });
  if (status >= 400 && status < 500) {
    const fields = error.validation?.slice(0, 10).map((issue) => issue.instancePath);
    return reply.code(status).send({ code: CODE_BY_STATUS[status] ?? "invalid_request", fields });
  }
  request.log.error({ req: request, err: error }, "request failed");
  return reply.code(500).send({ code: "server_error" });
}
