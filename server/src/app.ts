import compression from 'compression';
import express, { type Express, type NextFunction, type Request, type Response } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies';
import { createAuthentication } from './middleware/authentication';
import { createErrorHandler, rejectUnknownRoute } from './middleware/errorResponses';
import { createRequestLog } from './middleware/requestLog';
import { createRouter } from './routes';

const MAX_JSON_BYTES = 100 * 1024;

// These headers address Flash, Internet Explorer and removed browser features.
const DISABLED_LEGACY_HEADERS = {
  xDownloadOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

// A hidden stand must disappear at once, so responses are uncacheable unless a route says otherwise.
function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.trustProxy);
  app.disable('etag');
  app.disable('x-powered-by');

  app.use(createRequestLog(dependencies.logger));
  app.use(helmet(DISABLED_LEGACY_HEADERS));
  app.use(disableCaching);
  app.use(compression());
  app.use(createAuthentication(dependencies.database));
  app.use(express.json({ limit: MAX_JSON_BYTES }));
  app.use(createRouter(dependencies));
  app.use(rejectUnknownRoute);
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
