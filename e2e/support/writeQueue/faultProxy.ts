import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';
import { buffer as readBuffer } from 'node:stream/consumers';

export const FAULTS = ['drop_request', 'truncate_request', 'drop_response', 'restart_app'];

/**
 * Relays the app's requests to the API and applies the next of `faults` to each write. A restart
 * happens after the server has processed the write and before the app receives the response.
 */
export async function startFaultProxy({ faults, getApiUrl, restartApp, restartServer }) {
  const remainingFaults = [...faults];
  /** The JSON writes that the server acknowledged, in order, including repetitions. */
  const acknowledgedRequests = [];
  let serverRestart = null;

  async function forwardRequest({ method, url, headers }, body, isTruncated) {
    const request = createRequest(getApiUrl() + url, { method, headers, agent: false });
    if (isTruncated) {
      request.write(body.subarray(0, body.length / 2), () => request.destroy());
    } else {
      request.end(body);
    }
    const [response] = await once(request, 'response');
    return {
      status: response.statusCode,
      responseBody: await readBuffer(response),
      headers: response.headers,
    };
  }

  /** Resolves to null when the app receives no response. */
  async function relayRequest(request) {
    const body = await readBuffer(request);
    if (serverRestart) {
      return { status: 502, responseBody: 'Bad Gateway' };
    }
    const isWrite = request.method !== 'GET';
    const fault = isWrite ? remainingFaults.shift() : null;
    const isTruncated = fault === 'truncate_request';
    if (fault === 'drop_request' || (isTruncated && body.length === 0)) {
      return null;
    }
    const result = await forwardRequest(request, body, isTruncated);
    if (isWrite && request.url !== '/photos' && result.status < 300) {
      acknowledgedRequests.push(`${request.method} ${request.url} ${body}`);
    }
    if (fault === 'restart_app') {
      await restartApp();
    } else if (fault === 'restart_server') {
      serverRestart = restartServer().then(() => (serverRestart = null));
    }
    return fault ? null : result;
  }

  const server = createServer(async (request, response) => {
    const result = await relayRequest(request).catch(() => null);
    if (result) {
      response.writeHead(result.status, result.headers).end(result.responseBody);
    } else {
      response.destroy();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    acknowledgedRequests,
    async stopProxy() {
      server.close().closeAllConnections();
      await serverRestart;
    },
  };
}
