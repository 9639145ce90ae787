import type { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function registerStandSearchRoutes(_router: Router, _dependencies: Dependencies): void {}
