import { userPatchSchema } from '@wayside/core';
import type { Router } from 'express';
import type { Dependencies } from '../dependencies';
import { requireUser } from '../middleware/authentication';
import { updateProfile } from '../services/profile';
import { parseInput } from './requestParsing';

export function registerProfileRoutes(router: Router, dependencies: Dependencies): void {
  router.get('/me', (request, response) => {
    response.json(requireUser(request));
  });

  router.patch('/me', async (request, response) => {
    const user = requireUser(request);
    const patch = parseInput(userPatchSchema, request.body);
    response.json(await updateProfile(dependencies, user.id, patch));
  });
}
