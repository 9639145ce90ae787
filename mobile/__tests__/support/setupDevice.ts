import { NOW } from './fixedClock';

const DEVICE_LOCALE = 'en-US';

// Node reads its default locale from the environment at process start, so a Jest configuration
// cannot set it.
for (const name of ['DateTimeFormat', 'NumberFormat']) {
  const Format = Intl[name];
  Intl[name] = function createFormat(locales = DEVICE_LOCALE, options) {
    return new Format(locales, options);
  };
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW, doNotFake: ['nextTick', 'queueMicrotask'] });
});
