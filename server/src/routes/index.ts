import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { registerGeocodingRoutes } from './geocoding';
import { registerHealthRoutes } from './health';
import { registerStandRoutes } from './stands';

// Resources share one Router, because Express defers to the next event loop turn each time a
// request falls through a nested one.
export function createRouter(dependencies: Dependencies): Router {
  const router = Router();
  registerStandRoutes(router, dependencies);
  registerGeocodingRoutes(router, dependencies);
  registerHealthRoutes(router, dependencies);
  return router;
}
