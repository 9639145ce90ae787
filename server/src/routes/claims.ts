import type { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function registerClaimRoutes(_router: Router, _dependencies: Dependencies): void {}
