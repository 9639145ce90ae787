import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function AddPhotoScreen(): ReactNode {
  return (
    <Screen title="AddPhoto" exit="close">
      {null}
    </Screen>
  );
}
