import { dependencies, requestAsGuest, setUpTestServer } from '../support/testServer';

setUpTestServer();

describe.each(['/privacy', '/community-rules'])('GET %s', (path) => {
  test('serves HTML to a guest', async () => {
    await requestAsGuest().get(path).expect(200).expect('Content-Type', 'text/html; charset=utf-8');
  });

  test.each([
    ['hello@wayside.test', 'hello@wayside.test'],
    ['"Wayside <3" <hello@wayside.test>', 'hello@wayside.test'],
    ["o'neil&co@wayside.test", 'o&#39;neil&amp;co@wayside.test'],
  ])('links to the address in MAIL_FROM=%s', async (mailFrom, expectedHtml) => {
    jest.replaceProperty(dependencies.config, 'mailFrom', mailFrom);

    const response = await requestAsGuest().get(path);

    expect(response.text).toContain(`<a href="mailto:${expectedHtml}">${expectedHtml}</a>`);
  });

  test.each(['remove-listing', 'delete-account'])('has the section #%s', async (id) => {
    const response = await requestAsGuest().get(path);

    expect(response.text).toContain(`<section id="${id}"`);
  });
});
