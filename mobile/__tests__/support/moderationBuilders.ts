import { randomUUID } from 'node:crypto';
import { buildStand } from '../support/builders';

const QUEUED_AT = '2027-06-01T12:00:00Z';

export function buildMember(fields = {}) {
  return { id: randomUUID(), displayName: 'Hazel', isSuspended: false, ...fields };
}

export function buildModerationStand(fields = {}) {
  return buildStand({
    address: '12 Mill Road',
    otherGoods: null,
    parkingNote: null,
    accessNote: null,
    status: 'approved',
    hiddenBy: null,
    isHiddenAsPrivate: false,
    owners: [],
    ...fields,
  });
}

function buildSubject(fields) {
  return {
    id: randomUUID(),
    stand: buildModerationStand(),
    photo: null,
    update: null,
    author: buildMember(),
    duplicateOf: null,
    ...fields,
  };
}

export function buildHeldStand({ name = 'Birch Hollow Farm', ...fields } = {}) {
  const stand = buildModerationStand({ name, status: 'pending' });
  const checkReason = 'A moderator needs to look at the wording.';
  return buildSubject({
    id: stand.id,
    itemType: 'stand',
    stand,
    checkReason,
    heldAt: QUEUED_AT,
    ...fields,
  });
}

export function buildQueuedReport(fields = {}) {
  return buildSubject({
    targetType: 'stand',
    reason: 'incorrect',
    note: null,
    openReportCount: 1,
    createdAt: QUEUED_AT,
    ...fields,
  });
}

export function buildQueuedClaim(fields = {}) {
  return {
    id: randomUUID(),
    stand: buildModerationStand(),
    claimant: buildMember(),
    statement: 'I run this stand.',
    proofPhoto: null,
    createdAt: QUEUED_AT,
    ...fields,
  };
}

export function buildHiddenStand(fields = {}) {
  return buildModerationStand({
    status: 'hidden',
    hiddenBy: 'moderator',
    hiddenReason: 'This stand has closed for good.',
    hiddenAt: QUEUED_AT,
    ...fields,
  });
}

export function buildSuspendedUser() {
  return buildMember({ isSuspended: true, suspensionReason: 'Spam.', suspendedAt: QUEUED_AT });
}
