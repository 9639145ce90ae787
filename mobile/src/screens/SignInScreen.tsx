import type { User } from '@wayside/core';
import { type ReactNode, useState } from 'react';
import { CodeForm } from '../components/account/CodeForm';
import { DisplayNameForm } from '../components/account/DisplayNameForm';
import { EmailForm } from '../components/account/EmailForm';
import { BrandHeader } from '../components/account/BrandHeader';
import { useActionAfterSignIn } from '../hooks/account/useActionAfterSignIn';
import { useSession } from '../hooks/useSession';
import type { RootScreenProps } from '../navigation/routeParams';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactNode {
  const expiredSessionEmail = useSession(({ user }) => user?.email);
  const [email, setEmail] = useState(expiredSessionEmail ?? '');
  const [step, setStep] = useState<'email' | 'code' | 'display_name'>('email');
  useActionAfterSignIn();

  function handleCodeSent(recipient: string): void {
    setEmail(recipient);
    setStep('code');
  }

  function handleSignedIn({ displayName }: User): void {
    if (displayName === null) {
      setStep('display_name');
    } else if (navigation.isFocused()) {
      // The screen is not focused if the user closed it during the request.
      navigation.goBack();
    }
  }

  switch (step) {
    case 'email':
      return <EmailForm initialEmail={email} onCodeSent={handleCodeSent} />;
    case 'code':
      return (
        <CodeForm
          email={email}
          onChangeEmail={() => setStep('email')}
          onSignedIn={handleSignedIn}
        />
      );
    case 'display_name':
      return (
        <DisplayNameForm
          title="You’re signed in"
          submitLabel="Continue"
          header={
            <BrandHeader
              heading="What should we call you?"
              message="A first name or nickname is plenty. You can change it in Profile."
            />
          }
        />
      );
  }
}
