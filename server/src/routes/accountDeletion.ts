import type { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function registerAccountDeletionRoutes(_router: Router, _dependencies: Dependencies): void {}
