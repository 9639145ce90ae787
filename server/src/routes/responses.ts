import type { Response } from 'express';
import type { SerializedPage } from '../db/pagination';
import type { CreationResult } from '../services/creations';

export function sendCreationResult<Resource>(
  response: Response,
  { resource, isReplay }: CreationResult<Resource>,
): void {
  response.status(isReplay ? 200 : 201).json(resource);
}

export function sendSerializedPage(response: Response, page: SerializedPage): void {
  const nextCursorJson = JSON.stringify(page.nextCursor);
  response.type('json').send(`{"items":${page.itemsJson},"nextCursor":${nextCursorJson}}`);
}
