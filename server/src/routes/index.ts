import { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { registerAccountDeletionRoutes } from './accountDeletion';
import { registerAuthRoutes } from './auth';
import { registerBlockRoutes } from './blocks';
import { registerCheckInRoutes } from './checkIns';
import { registerClaimRoutes } from './claims';
import { registerFeedRoutes } from './feed';
import { registerGeocodingRoutes } from './geocoding';
import { registerGoodsRoutes } from './goods';
import { registerHealthRoutes } from './health';
import { registerModerationActionRoutes } from './moderationActions';
import { registerModerationQueueRoutes } from './moderationQueue';
import { registerOwnedStandRoutes } from './ownedStands';
import { registerPageRoutes } from './pages';
import { registerPhotoRoutes } from './photos';
import { registerPlanRoutes } from './plans';
import { registerProfileRoutes } from './profile';
import { registerReportRoutes } from './reports';
import { registerStandAvailabilityRoutes } from './standAvailability';
import { registerStandListRoutes } from './standLists';
import { registerStandSearchRoutes } from './standSearch';
import { registerStandRoutes } from './stands';
import { registerSubmissionRoutes } from './submissions';
import { registerUnsubscribeRoutes } from './unsubscribe';
import { registerUpdateRoutes } from './updates';

// Resources share one Router, because Express defers to the next event loop turn each time a
// request falls through a nested one. `/stands/clusters` must precede `/stands/:id`.
export function createRouter(dependencies: Dependencies): Router {
  const router = Router();
  registerStandSearchRoutes(router, dependencies);
  registerStandRoutes(router, dependencies);
  registerStandAvailabilityRoutes(router, dependencies);
  registerGeocodingRoutes(router, dependencies);
  registerPhotoRoutes(router, dependencies);
  registerFeedRoutes(router, dependencies);
  registerHealthRoutes(router, dependencies);
  registerAuthRoutes(router, dependencies);
  registerProfileRoutes(router, dependencies);
  registerAccountDeletionRoutes(router, dependencies);
  registerSubmissionRoutes(router, dependencies);
  registerOwnedStandRoutes(router, dependencies);
  registerGoodsRoutes(router, dependencies);
  registerUpdateRoutes(router, dependencies);
  registerCheckInRoutes(router, dependencies);
  registerStandListRoutes(router, dependencies);
  registerPlanRoutes(router, dependencies);
  registerClaimRoutes(router, dependencies);
  registerReportRoutes(router, dependencies);
  registerBlockRoutes(router, dependencies);
  registerModerationQueueRoutes(router, dependencies);
  registerModerationActionRoutes(router, dependencies);
  registerPageRoutes(router, dependencies);
  registerUnsubscribeRoutes(router, dependencies);
  return router;
}
