import type { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function registerPageRoutes(_router: Router, _dependencies: Dependencies): void {}
