import type { Response } from 'express';
import type { CreationResult } from '../services/creations';

export function sendCreationResult<Resource>(
  response: Response,
  { resource, isReplay }: CreationResult<Resource>,
): void {
  response.status(isReplay ? 200 : 201).json(resource);
}
