const { isMainThread } = require('node:worker_threads');

// Playwright compiles TypeScript only on the main thread, and the server checks photos on others.
if (!isMainThread) {
  require('tsx/cjs');
}
