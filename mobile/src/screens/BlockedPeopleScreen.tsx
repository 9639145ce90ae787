import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function BlockedPeopleScreen(): ReactNode {
  return (
    <Screen title="BlockedPeople" exit="back">
      {null}
    </Screen>
  );
}
