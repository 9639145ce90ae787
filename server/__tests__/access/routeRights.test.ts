import { setUpTestServer } from '../support/testServer';
import { createRouteFixture } from './routeFixture';
import {
  listRouterRoutes,
  PROTECTED_ROUTES,
  PUBLIC_ROUTES,
  ROLES,
  sendRouteRequest,
} from './routeTable';

const ACCESS_CASES = PROTECTED_ROUTES.flatMap(([route, allowedRoles, buildRequest]) =>
  ROLES.map((role) => {
    const refusalStatus = role === 'guest' ? 401 : 403;
    return {
      route,
      role,
      buildRequest,
      expectedStatus: allowedRoles.includes(role) ? '2xx' : refusalStatus,
    };
  }),
);

setUpTestServer();

test('the protected and public tables together list every route of the router', () => {
  const listedRoutes = [...PROTECTED_ROUTES, ...PUBLIC_ROUTES].map(([route]) => route);

  expect(listedRoutes.sort()).toEqual(listRouterRoutes().sort());
});

test.each(ACCESS_CASES)(
  '$route returns $expectedStatus for the role $role',
  async ({ route, role, buildRequest, expectedStatus }) => {
    const fixture = await createRouteFixture(role);

    const response = await sendRouteRequest(fixture, route, buildRequest);

    expect(response.ok ? '2xx' : response.status).toBe(expectedStatus);
  },
);
