import { readFileSync } from 'node:fs';
import path from 'node:path';
import { HTTP_STATUS_BY_ERROR_CODE } from '@wayside/core';
import { listRouterRoutes, PUBLIC_ROUTES } from './access/routeTable';

const reference = readFileSync(path.join(__dirname, '../../docs/api.md'), 'utf8');

const routeRows = [...reference.matchAll(/^\| `([A-Z]+ \/\S*)` +\| (\w+)/gm)].map(
  ([, route, caller]) => ({ route, caller }),
);

test('docs/api.md lists exactly the routes of the router', () => {
  expect(routeRows.map(({ route }) => route).sort()).toEqual(listRouterRoutes().sort());
});

test('docs/api.md marks exactly the public routes as open to anyone', () => {
  const publicRows = routeRows.filter(({ caller }) => caller === 'Anyone');

  expect(publicRows.map(({ route }) => route).sort()).toEqual(
    PUBLIC_ROUTES.map(([route]) => route).sort(),
  );
});

test('docs/api.md lists every error code with its status', () => {
  const errorRows = [...reference.matchAll(/^\| (\d{3}) +\| `(\w+)`/gm)];

  expect(Object.fromEntries(errorRows.map(([, status, code]) => [code, Number(status)]))).toEqual(
    HTTP_STATUS_BY_ERROR_CODE,
  );
});
