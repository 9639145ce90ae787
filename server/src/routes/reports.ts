import type { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function registerReportRoutes(_router: Router, _dependencies: Dependencies): void {}
