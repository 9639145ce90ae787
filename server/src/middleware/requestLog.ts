import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/**
 * Logs the route's pattern, such as `/stands/:id`. The URL, the headers and the client's address
 * are left out, because they reveal locations and tokens.
 */
export function createRequestLog(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.once('finish', () => {
      const route = request.route as { path: string } | undefined;
      logger.info(
        {
          method: request.method,
          route: route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        'request completed',
      );
    });
    next();
  };
}
