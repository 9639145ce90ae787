import type { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function registerOwnedStandRoutes(_router: Router, _dependencies: Dependencies): void {}
