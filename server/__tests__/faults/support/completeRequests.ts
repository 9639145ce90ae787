import { randomUUID } from 'node:crypto';
import { createUnsubscribeToken } from '../../../src/unsubscribeTokens';
import { describeRouteRequest, PROTECTED_ROUTES, PUBLIC_ROUTES } from '../../access/routeTable';
import { dependencies } from '../../support/testServer';

const ORIGIN = { lat: 44.3, lng: -72.2 };
const SEASON = { seasonStart: '2027-05-01', seasonEnd: '2027-10-31' };
const GOODS_ITEM = { ...SEASON, name: 'Corn', category: 'produce', inStock: true, note: 'Sweet' };
const STAND = {
  address: '12 Mill Road',
  otherGoods: 'Jam',
  accessNote: 'By the barn.',
  hours: { 6: [{ open: '09:00', close: '17:00' }] },
};
const SEARCH = {
  ...ORIGIN,
  q: 'eggs',
  goods: 'eggs',
  openNow: true,
  hoursUnknown: false,
  localTime: '2027-06-05T10:30',
};

function getOptionalInputs({ user, update, otherStand }) {
  const id = randomUUID();
  const token = createUnsubscribeToken(dependencies.config.authSecret, user.id);
  return {
    'GET /stands': { query: SEARCH },
    'GET /stands/clusters': { query: SEARCH },
    'GET /search/suggestions': { query: SEARCH },
    'GET /geocode': { query: ORIGIN },
    'GET /unsubscribe': { query: { token } },
    'POST /unsubscribe': { query: { token } },
    'PATCH /me': { body: { notifyUpdates: true, pushToken: 'token' } },
    'POST /stands': { body: { ...STAND, id } },
    'PATCH /stands/:id': {
      body: { ...STAND, ...SEASON, categories: ['eggs'], payment: ['cash'], parkingNote: 'Lawn.' },
    },
    'POST /stands/:id/goods': { body: { ...GOODS_ITEM, id } },
    'PATCH /stands/:id/goods/:itemId': { body: GOODS_ITEM },
    'POST /stands/:id/updates': { body: { id } },
    'POST /stands/:id/check-ins': { body: { id, categories: ['eggs'] } },
    'POST /photos': { fields: { id, caption: 'Eggs', updateId: update.id } },
    'POST /claims': { body: { id } },
    'POST /reports': {
      body: { id, reason: 'duplicate', duplicateOfId: otherStand.id, note: 'Same barn.' },
    },
    'POST /blocks': { body: { id } },
    'PUT /plans/:date': { body: { stops: [{ standId: otherStand.id, order: 0, visited: true }] } },
    'POST /plan/route': { body: { optimizeOrder: true } },
  };
}

export function getAuthorizedRole(route) {
  const allowedRoles = PROTECTED_ROUTES.find(([name]) => name === route)?.[1] ?? ['owner'];
  return allowedRoles.includes('owner') ? 'owner' : 'moderator';
}

/** Returns the route table's valid request with the route's optional inputs added. */
export function buildCompleteRequest(fixture, route) {
  const buildRequest =
    PUBLIC_ROUTES.find(([name]) => name === route)?.[1] ??
    PROTECTED_ROUTES.find(([name]) => name === route)?.[2];
  const request = { ...describeRouteRequest(fixture, route, buildRequest), headers: {} };
  for (const [part, inputs] of Object.entries(getOptionalInputs(fixture)[route] ?? {})) {
    request[part] = { ...request[part], ...inputs };
  }
  return structuredClone(request);
}
