import { createRouter } from '../../src/routes';
import { REASON } from '../support/moderation';
import { dependencies, requestAs, requestAsGuest } from '../support/testServer';

const ACTIVE_USERS = ['visitor', 'otherOwner', 'owner', 'moderator'];
const ALL_USERS = [...ACTIVE_USERS, 'suspended'];
const OWNER = ['owner'];
const ACTIVE_MODERATOR = ['moderator'];
const ALL_MODERATORS = ['moderator', 'suspended'];

export const ROLES = ['guest', ...ALL_USERS];

const AREA = { bbox: '-73,44,-72,45' };
const NAME_SEARCH = { ...AREA, q: 'quillfeather' };

// The last element of a row returns a valid request's `id`, `query`, `body` or multipart `fields`
// from the fixture. `:id` defaults to the fixture's stand.

/** Rows of `[route, buildRequest]`. */
export const PUBLIC_ROUTES = [
  ['GET /stands', () => ({ query: AREA })],
  ['GET /stands/clusters', () => ({ query: NAME_SEARCH })],
  ['GET /search/suggestions', () => ({ query: NAME_SEARCH })],
  ['GET /stands/:id'],
  ['POST /stands/availability', ({ stand }) => ({ body: { standIds: [stand.id] } })],
  ['GET /photos/:id/image', ({ otherPhoto }) => ({ id: otherPhoto.id })],
  ['GET /photos/:id/thumbnail', ({ otherPhoto }) => ({ id: otherPhoto.id })],
  ['GET /geocode', () => ({ query: NAME_SEARCH })],
  ['GET /reverse', ({ stand }) => ({ query: { lat: stand.lat, lng: stand.lng } })],
  ['GET /health'],
  ['POST /auth/code', ({ owner }) => ({ body: { email: owner.email } })],
  ['POST /auth/verify', ({ owner }) => ({ body: { email: owner.email, code: '000000' } })],
  ['GET /privacy'],
  ['GET /community-rules'],
  ['GET /unsubscribe'],
  ['POST /unsubscribe'],
];

/** Rows of `[route, allowedRoles, buildRequest]`. */
export const PROTECTED_ROUTES = [
  ['GET /me', ALL_USERS],
  ['PATCH /me', ACTIVE_USERS, () => ({ body: { displayName: 'Wren' } })],
  ['DELETE /me', ALL_USERS],
  ['DELETE /auth/session', ALL_USERS],
  ['GET /me/submissions', ALL_USERS],
  ['GET /me/reports', ALL_USERS],
  ['GET /me/stands', ALL_USERS],

  [
    'POST /stands',
    ACTIVE_USERS,
    () => ({ body: { name: 'Maple Corner', lat: 44.4, lng: -72.2, categories: ['maple'] } }),
  ],
  ['POST /stands/:id/check-ins', ACTIVE_USERS, () => ({ body: { isOpen: true } })],
  ['POST /photos', ACTIVE_USERS, ({ stand }) => ({ fields: { standId: stand.id } })],
  ['DELETE /photos/:id', OWNER, ({ photo }) => ({ id: photo.id })],
  [
    'POST /claims',
    ACTIVE_USERS,
    ({ otherStand }) => ({ body: { standId: otherStand.id, statement: 'I run it.' } }),
  ],
  [
    'POST /reports',
    ACTIVE_USERS,
    ({ stand }) => ({ body: { targetType: 'stand', targetId: stand.id, reason: 'incorrect' } }),
  ],

  ['PATCH /stands/:id', OWNER, () => ({ body: { selfServe: true } })],
  ['POST /stands/:id/confirm', OWNER],
  ['POST /stands/:id/goods', OWNER, () => ({ body: { name: 'Corn', category: 'produce' } })],
  ['PATCH /stands/:id/goods/:itemId', OWNER, () => ({ body: { inStock: false } })],
  ['DELETE /stands/:id/goods/:itemId', OWNER],
  ['POST /stands/:id/updates', OWNER, () => ({ body: { text: 'Open today.' } })],
  ['DELETE /stands/:id/updates/:updateId', OWNER],

  ...['favorites', 'follows'].flatMap((listName) => [
    [`GET /${listName}`, ALL_USERS],
    [`PUT /${listName}/:standId`, ACTIVE_USERS],
    [`DELETE /${listName}/:standId`, ACTIVE_USERS],
  ]),
  ['GET /feed', ALL_USERS],
  ['GET /plans', ALL_USERS],
  ['GET /plans/:date', ALL_USERS],
  [
    'PUT /plans/:date',
    ACTIVE_USERS,
    ({ stand }) => ({ body: { stops: [{ standId: stand.id, order: 0 }] } }),
  ],
  [
    'POST /plan/route',
    ALL_USERS,
    ({ stand, otherStand }) => ({ body: { standIds: [stand.id, otherStand.id] } }),
  ],
  ['GET /blocks', ALL_USERS],
  [
    'POST /blocks',
    ACTIVE_USERS,
    ({ otherPhoto }) => ({ body: { targetType: 'photo', targetId: otherPhoto.id } }),
  ],
  ['DELETE /blocks/:id', ACTIVE_USERS, ({ block }) => ({ id: block.id })],

  ...['counts', 'held', 'claims', 'reports', 'hidden', 'suspended', 'stands/:id'].map((path) => [
    `GET /moderation/${path}`,
    ALL_MODERATORS,
  ]),
  ...['stands', 'photos', 'updates', 'claims', 'reports'].flatMap((collection) =>
    ['approve', 'reject'].map((action) => [
      `POST /moderation/${collection}/:id/${action}`,
      ACTIVE_MODERATOR,
      ({ queueItems }) => ({ id: queueItems[collection].id, body: { reason: REASON } }),
    ]),
  ),
  [
    'POST /moderation/stands/:id/merge',
    ACTIVE_MODERATOR,
    ({ otherStand }) => ({ body: { targetStandId: otherStand.id } }),
  ],
  ['POST /moderation/stands/:id/hide', ACTIVE_MODERATOR, () => ({ body: { reason: REASON } })],
  [
    'POST /moderation/stands/:id/restore',
    ACTIVE_MODERATOR,
    ({ hiddenStand }) => ({ id: hiddenStand.id }),
  ],
  [
    'POST /moderation/stands/:id/revoke-owner',
    ACTIVE_MODERATOR,
    ({ owner }) => ({ body: { userId: owner.id, reason: REASON } }),
  ],
  [
    'POST /moderation/users/:id/suspend',
    ACTIVE_MODERATOR,
    ({ otherUser }) => ({ id: otherUser.id, body: { reason: REASON } }),
  ],
  [
    'POST /moderation/users/:id/reinstate',
    ACTIVE_MODERATOR,
    ({ suspendedUser }) => ({ id: suspendedUser.id }),
  ],
];

export function listRouterRoutes() {
  return createRouter(dependencies).stack.flatMap(({ route }) =>
    Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`),
  );
}

export function describeRouteRequest(fixture, route, buildRequest) {
  const { stand, item, update, date } = fixture;
  const { id = stand.id, query = {}, body, fields } = buildRequest?.(fixture) ?? {};
  const parameters = { id, standId: stand.id, itemId: item.id, updateId: update.id, date };
  const [method, pattern] = route.split(' ');
  return { method, pattern, parameters, query, body, fields };
}

/** Sends the request of one row as `fixture.user`. */
export function sendRouteRequest(fixture, route, buildRequest) {
  const { user, jpeg } = fixture;
  const { method, pattern, parameters, query, body, fields } = describeRouteRequest(
    fixture,
    route,
    buildRequest,
  );
  const path = pattern.replace(/:(\w+)/g, (_, name) => parameters[name]);
  const agent = user ? requestAs(user) : requestAsGuest();
  const request = agent[method.toLowerCase()](path).query(query);
  return fields ? request.field(fields).attach('file', jpeg, 'stand.jpg') : request.send(body);
}
