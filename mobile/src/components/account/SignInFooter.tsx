import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../common/Button';
import { Notice } from '../common/Notice';

interface SignInFooterProps extends ButtonProps {
  /** Why the last request failed. While it is set, the button reads "Try again". */
  errorText: string | undefined;
}

export function SignInFooter({ errorText, label, ...buttonProps }: SignInFooterProps): ReactNode {
  return (
    <>
      {errorText ? <Notice tone="danger" text={errorText} /> : null}
      <Button {...buttonProps} label={errorText ? 'Try again' : label} />
    </>
  );
}
