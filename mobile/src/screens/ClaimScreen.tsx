import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function ClaimScreen(): ReactNode {
  return (
    <Screen title="Claim" exit="close">
      {null}
    </Screen>
  );
}
