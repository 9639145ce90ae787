import { randomUUID } from 'node:crypto';
import type { User } from '@wayside/core';
import type { DevelopmentServer } from '../../dev/server';

export type TestUser = User & { token: string };

interface RequestOptions {
  user?: TestUser;
  body?: object;
}

export function createApiClient(server: DevelopmentServer) {
  /** Resolves for every status. */
  async function sendRequest(method: string, path: string, { user, body }: RequestOptions = {}) {
    const response = await fetch(server.apiUrl + path, {
      method,
      headers: {
        ...(user && { Authorization: `Bearer ${user.token}` }),
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const hasJson = response.headers.get('Content-Type')?.includes('json');
    return { status: response.status, body: hasJson ? JSON.parse(text) : text };
  }

  /** Resolves to the response body, and rejects unless the request succeeds. */
  async function fetchJson(method: string, path: string, options?: RequestOptions) {
    const { status, body } = await sendRequest(method, path, options);
    if (status >= 400) {
      throw new Error(`${method} ${path} returned ${status}: ${JSON.stringify(body)}`);
    }
    return body;
  }

  async function signIn(email: string): Promise<TestUser> {
    await fetchJson('POST', '/auth/code', { body: { email } });
    const code = server.mailer.getLatestSignInCode(email);
    const { token, user } = await fetchJson('POST', '/auth/verify', { body: { email, code } });
    return { ...user, token };
  }

  async function createUser({
    displayName = 'Robin',
    role = 'visitor',
  }: Partial<TestUser> = {}): Promise<TestUser> {
    const user = await signIn(`user-${randomUUID().slice(0, 8)}@wayside.test`);
    await server.database.privileged.executeStatement(
      'UPDATE users SET display_name = $2, role = $3 WHERE id = $1',
      [user.id, displayName, role],
    );
    return { ...user, displayName, role };
  }

  async function fetchSubmissions(user: TestUser) {
    return (await fetchJson('GET', '/me/submissions', { user })).items;
  }

  return { sendRequest, fetchJson, fetchSubmissions, createUser };
}
