import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useSendDecision } from '../../hooks/moderation/useSendDecision';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import type { ModerationAction } from '../../lib/moderation';
import { ConsequenceRow } from './ConsequenceRow';

export function DecisionRow({ action }: { action: ModerationAction }): ReactNode {
  const navigation = useNavigation();
  const { submitDecision, isSending } = useSendDecision();
  const { reasonPrompt } = action;

  const startAction = useSingleFlight(async () => {
    if (reasonPrompt) {
      navigation.navigate('ModerationReason', { ...action, reasonPrompt });
    } else {
      await submitDecision(action);
    }
  });

  return (
    <ConsequenceRow
      label={action.label}
      consequence={action.consequence}
      variant={action.tone}
      isBusy={isSending}
      onPress={startAction}
    />
  );
}
