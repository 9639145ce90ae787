import type { CodeVerification, Session } from '@wayside/core';
import { type ApiClient, createAuthorizationHeader, sendApiRequest } from './apiClient';

export async function requestSignInCode(apiClient: ApiClient, email: string): Promise<void> {
  await apiClient.sendRequest({ method: 'POST', path: '/auth/code', body: { email } });
}

export function verifySignInCode(apiClient: ApiClient, body: CodeVerification): Promise<Session> {
  return apiClient.sendRequest({ method: 'POST', path: '/auth/verify', body });
}

/** Takes `token` explicitly, because the local session ends without waiting for the network. */
export async function revokeSession(apiBaseUrl: string, token: string): Promise<void> {
  const headers = createAuthorizationHeader(token);
  await sendApiRequest(apiBaseUrl, { method: 'DELETE', path: '/auth/session', headers });
}

export async function deleteAccount(apiClient: ApiClient): Promise<void> {
  await apiClient.sendRequest({ method: 'DELETE', path: '/me' });
}
