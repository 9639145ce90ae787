const { URL } = require('node:url');

function isHttpsBaseUrl(value) {
  return URL.canParse(value) && /^https:\/\/[^\s?#@]+$/.test(value);
}

/** Throws unless `apiUrl` is an https URL to which a request path can be appended. */
function assertReleaseApiUrl(apiUrl) {
  if (!isHttpsBaseUrl(apiUrl)) {
    throw new Error(
      'A release bundle requires EXPO_PUBLIC_API_URL to be an https URL without credentials, ' +
        `a query or a fragment; received ${JSON.stringify(apiUrl)}`,
    );
  }
}

module.exports = { assertReleaseApiUrl };
