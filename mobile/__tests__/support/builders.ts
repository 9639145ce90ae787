import { randomUUID } from 'node:crypto';
import { DEFAULT_POSITION } from './fakeAdapters';

function getTimestamp() {
  return new Date().toISOString();
}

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
    createdAt: getTimestamp(),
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
    updatedAt: getTimestamp(),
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
    stockUpdatedAt: getTimestamp(),
    updatedAt: getTimestamp(),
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
    createdAt: getTimestamp(),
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
