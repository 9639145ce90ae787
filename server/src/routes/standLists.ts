import type { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function registerStandListRoutes(_router: Router, _dependencies: Dependencies): void {}
