import type { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function registerBlockRoutes(_router: Router, _dependencies: Dependencies): void {}
