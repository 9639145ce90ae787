import type { FileHandle } from 'node:fs/promises';
import type { Session } from '@wayside/core';

declare module 'express-serve-static-core' {
  interface Request {
    /** Undefined for a guest. */
    session?: Session;
  }
}

declare global {
  namespace Express.Multer {
    interface File {
      /** Set by `unlinkedFileStorage`. */
      handle: FileHandle;
    }
  }
}
