import type { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function registerCheckInRoutes(_router: Router, _dependencies: Dependencies): void {}
