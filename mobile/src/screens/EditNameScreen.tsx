import type { ReactNode } from 'react';
import { DisplayNameForm } from '../components/account/DisplayNameForm';

export function EditNameScreen(): ReactNode {
  return <DisplayNameForm title="Your name" submitLabel="Save" />;
}
