import { randomUUID } from 'node:crypto';
import { createBoundsAround, WEEKDAYS } from '@wayside/core';
import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';
import { DEFAULT_POSITION } from './fakeAdapters';
import { NOW } from './fixedClock';

/** About 85 km from `DEFAULT_POSITION`. */
export const BURLINGTON = { lat: 44.4759, lng: -73.2121 };

export function buildPage(items = [], nextCursor = null) {
  return { items, nextCursor };
}

export function buildUser(fields = {}) {
  return {
    id: randomUUID(),
    email: 'robin@wayside.test',
    displayName: 'Robin',
    role: 'visitor',
    notifyUpdates: false,
    isSuspended: false,
    createdAt: NOW.toISOString(),
    ...fields,
  };
}

export function buildSession(user = buildUser()) {
  return { user, token: `token-${randomUUID()}` };
}

export function buildStand(fields = {}) {
  return {
    id: randomUUID(),
    name: 'Birch Hollow Farm',
    lat: DEFAULT_POSITION.lat + 0.01,
    lng: DEFAULT_POSITION.lng,
    categories: ['eggs'],
    hours: null,
    seasonStart: null,
    seasonEnd: null,
    updatedAt: NOW.toISOString(),
    lastUpdateAt: null,
    ...fields,
  };
}

export function buildStandDetail(fields = {}) {
  return buildStand({
    geohash: 'drvc8k2m1',
    address: '12 Mill Road, Peacham, VT',
    otherGoods: null,
    payment: [],
    selfServe: false,
    parkingNote: null,
    accessNote: null,
    attribution: null,
    status: 'approved',
    heldAt: null,
    checkReason: null,
    goods: [],
    photos: [],
    updates: [],
    recentCheckIns: [],
    hasOwner: false,
    isOwner: false,
    ...fields,
  });
}

export function buildOwnedStand(fields = {}) {
  const ownership = { hasOwner: true, isOwner: true, followerCount: 0, correctionNotes: [] };
  return buildStandDetail({ ...ownership, ...fields });
}

export function buildGoodsItem(fields = {}) {
  return {
    id: randomUUID(),
    name: 'Brown eggs',
    category: 'eggs',
    inStock: true,
    note: null,
    seasonStart: null,
    seasonEnd: null,
    stockUpdatedAt: NOW.toISOString(),
    updatedAt: NOW.toISOString(),
    ...fields,
  };
}

function buildContent(fields) {
  return {
    id: randomUUID(),
    standId: randomUUID(),
    status: 'approved',
    heldAt: null,
    checkReason: null,
    authorName: 'Hazel',
    isAuthor: false,
    createdAt: NOW.toISOString(),
    ...fields,
  };
}

export function buildPhoto({ id = randomUUID(), ...fields } = {}) {
  const urls = { url: `/photos/${id}/image`, thumbnailUrl: `/photos/${id}/thumbnail` };
  return buildContent({ id, caption: null, width: 1600, height: 1200, ...urls, ...fields });
}

export function buildUpdate(fields = {}) {
  return buildContent({ text: 'Fresh eggs this morning.', photoId: null, photo: null, ...fields });
}

export function buildDailyHours(open, close) {
  return Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, [{ open, close }]]));
}

export function buildCluster(standCount, center = DEFAULT_POSITION) {
  return { ...center, standCount, bbox: createBoundsAround(center, 500) };
}

export function buildGeocodeResult(label, center = BURLINGTON) {
  return { label, ...center, bbox: createBoundsAround(center, 5000) };
}

export function buildFeedItem({ ageMinutes = 5, ...fields } = {}) {
  const publishedAt = subMinutes(NOW, ageMinutes).toISOString();
  return buildUpdate({
    standName: 'Birch Hollow Farm',
    publishedAt,
    createdAt: publishedAt,
    ...fields,
  });
}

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
    createdAt: NOW.toISOString(),
    ...fields,
  };
}

export function buildSubmission(fields = {}) {
  return {
    submissionType: 'stand',
    id: randomUUID(),
    standId: randomUUID(),
    standName: 'Birch Hollow Farm',
    status: 'pending',
    heldAt: null,
    checkReason: null,
    thumbnailUrl: null,
    pendingStand: null,
    createdAt: NOW.toISOString(),
    ...fields,
  };
}

export function buildCheckIn({ ageHours = 2, ...fields } = {}) {
  return {
    isOpen: true,
    categories: [],
    createdAt: subHours(NOW, ageHours).toISOString(),
    ...fields,
  };
}
