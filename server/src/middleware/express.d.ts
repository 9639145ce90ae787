import type { Session } from '@wayside/core';

declare module 'express-serve-static-core' {
  interface Request {
    /** Undefined for a guest. */
    session?: Session;
  }
}
