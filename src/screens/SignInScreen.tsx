import type { User } from '@corklight/core/account';
import { useEffect, useState } from 'react';
import { CodeForm } from '../components/account/CodeForm';
import { EmailForm } from '../components/account/EmailForm';
import { NewMemberForm } from '../components/account/NewMemberForm';
import { SocialButtons } from '../components/account/SocialButtons';
import { Gradient } from '../components/common/Gradient';
import { Screen } from '../components/common/Screen';
import type { CodeDelivery } from '../hooks/useSignIn';
import type { ScreenProps } from '../navigation/routes';
import { takePendingAction } from '../stores/pendingAction';
import { abandonSignIn, openSession } from '../stores/session';

type SignInStep =
  | { name: 'email'; email: string }
  | { name: 'code'; delivery: CodeDelivery }
  | { name: 'newMember'; suggestedName: string };

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>) {
  const [step, setStep] = useState<SignInStep>({ name: 'email', email: '' });
  useEffect(() => abandonSignIn, []);

  function showCodeStep(delivery: CodeDelivery): void {
    setStep({ name: 'code', delivery });
  }

  async function finishSignIn(user: User): Promise<void> {
    await openSession(user);
    const pendingAction = takePendingAction();
    if (navigation.isFocused()) {
      navigation.goBack();
      pendingAction?.(user);
    }
  }

  async function handleAuthenticated(user: User | null, suggestedName = ''): Promise<void> {
    if (!navigation.isFocused()) {
      // The screen was closed while the sign-in was in flight.
      abandonSignIn();
    } else if (user) {
      await finishSignIn(user);
    } else {
      setStep({ name: 'newMember', suggestedName });
    }
  }

  return (
    <Screen
      title="Your account"
      kind="form"
      hasDividers={false}
      background={<Gradient opacity={0.6} />}
    >
      {step.name === 'email' && (
        <>
          <EmailForm
            purpose={route.params.purpose}
            initialEmail={step.email}
            onCodeSent={showCodeStep}
          />
          <SocialButtons onAuthenticated={handleAuthenticated} />
        </>
      )}
      {step.name === 'code' && (
        <CodeForm
          delivery={step.delivery}
          onCodeSent={showCodeStep}
          onAuthenticated={handleAuthenticated}
          onChangeAddress={() => setStep({ name: 'email', email: step.delivery.email })}
        />
      )}
      {step.name === 'newMember' && (
        <NewMemberForm suggestedName={step.suggestedName} onCreated={finishSignIn} />
      )}
    </Screen>
  );
}
