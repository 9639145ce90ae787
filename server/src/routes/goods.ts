import type { Router } from 'express';
import type { Dependencies } from '../dependencies';

export function registerGoodsRoutes(_router: Router, _dependencies: Dependencies): void {}
