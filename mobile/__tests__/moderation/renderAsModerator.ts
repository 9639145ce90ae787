import { buildPage, buildUser } from '../support/builders';
import { createFakeApi } from '../support/fakeApi';
import { pressByRole } from '../support/interactions';
import { renderScreen } from '../support/renderScreen';

export const DECISION_ROUTE = 'POST /moderation/.+';
const EMPTY_COUNTS = { held: 0, claims: 0, reports: 0, hidden: 0, suspended: 0 };

export function renderAsModerator(name, options) {
  return renderScreen(name, { user: buildUser({ role: 'moderator' }), ...options });
}

/** Opens the tab `queueName`, whose `items` the API serves in pages. */
export async function renderQueue(queueName, items) {
  const api = createFakeApi();
  api.setResponse('GET /moderation/counts', { ...EMPTY_COUNTS, [queueName]: items.length });
  api.setResponse(`GET /moderation/${queueName}`, ({ query: { cursor = 0, limit } }) => {
    const endIndex = Number(cursor) + Number(limit);
    return buildPage(items.slice(cursor, endIndex), endIndex < items.length ? `${endIndex}` : null);
  });
  const app = await renderAsModerator('ModeratorQueue', { api });
  await pressByRole('tab', new RegExp(`^${queueName}`, 'i'));
  return app;
}

export function getSentDecisions(api) {
  return api.getRequests(DECISION_ROUTE).map(({ path, body }) => ({ path, ...body }));
}
