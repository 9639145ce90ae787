import type { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function registerUpdateRoutes(_router: Router, _dependencies: Dependencies): void {}
