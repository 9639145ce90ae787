import { randomUUID } from 'node:crypto';
import type { User } from '@wayside/core';
import type { DevelopmentStack } from '../../dev/stack';

export type TestUser = User & { token: string };

interface RequestOptions {
  user?: TestUser;
  body?: object;
}

export function createApiClient(stack: DevelopmentStack) {
  /** Resolves for every status. A `FormData` body is sent as multipart, any other as JSON. */
  async function sendRequest(method: string, path: string, { user, body }: RequestOptions = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(stack.apiUrl + path, {
      method,
      headers: {
        ...(user && { Authorization: `Bearer ${user.token}` }),
        ...(isJson && { 'Content-Type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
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

  /** The server sends at most 5 codes to one `email` in 15 minutes, so prefer `createUser`. */
  async function signIn(email: string): Promise<TestUser> {
    await fetchJson('POST', '/auth/code', { body: { email } });
    const code = stack.mailer.getLatestSignInCode(email);
    const { token, user } = await fetchJson('POST', '/auth/verify', { body: { email, code } });
    return { ...user, token };
  }

  async function createUser({
    displayName = 'Robin',
    role = 'visitor',
    notifyUpdates = false,
  }: Partial<TestUser> = {}): Promise<TestUser> {
    const user = await signIn(`user-${randomUUID().slice(0, 8)}@wayside.test`);
    await stack.database.privileged.executeStatement(
      'UPDATE users SET display_name = $2, role = $3, notify_updates = $4 WHERE id = $1',
      [user.id, displayName, role, notifyUpdates],
    );
    return { ...user, displayName, role, notifyUpdates };
  }

  return { sendRequest, fetchJson, signIn, createUser };
}
