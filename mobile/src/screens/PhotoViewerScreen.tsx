import type { ReactNode } from 'react';
import { Screen } from '../components/common/Screen';

export function PhotoViewerScreen(): ReactNode {
  return (
    <Screen title="PhotoViewer" exit="close">
      {null}
    </Screen>
  );
}
