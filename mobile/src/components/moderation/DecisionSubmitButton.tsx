import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useDevice';
import { Button, type ButtonProps } from '../common/Button';
import { Notice } from '../common/Notice';

/** The footer of a moderator's form. Offline it is disabled, and the form keeps its input. */
export function DecisionSubmitButton(buttonProps: ButtonProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <>
      {!isOnline && (
        <Notice tone="warning" icon="cloud-off-outline" text="Moderation needs a connection." />
      )}
      <Button
        {...buttonProps}
        disabled={!isOnline || buttonProps.disabled}
        testID="submit-decision-button"
      />
    </>
  );
}
