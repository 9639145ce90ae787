import type { Dialogs } from '../../../mobile/src/adapters';
import { showDialog } from './Dialog';

export const dialogs: Dialogs = {
  requestConfirmation: ({ message, ...request }) =>
    showDialog({ ...request, children: <p>{message}</p> }),
};
