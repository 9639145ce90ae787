import { randomUUID } from 'node:crypto';

export function buildReport({ standId = randomUUID(), ...fields } = {}) {
  return {
    id: randomUUID(),
    targetType: 'stand',
    targetId: standId,
    standId,
    standName: 'Birch Hollow Farm',
    reason: 'unsafe',
    duplicateOfId: null,
    note: null,
    status: 'open',
    createdAt: new Date().toISOString(),
    ...fields,
  };
}
