import { type ReactNode, useState } from 'react';
import { AppText } from '../components/common/AppText';
import { Field } from '../components/common/Field';
import { FormScreen } from '../components/common/FormScreen';
import { Notice } from '../components/common/Notice';
import { DecisionSubmitButton } from '../components/moderation/DecisionSubmitButton';
import { NearbyStandPicker } from '../components/stand/NearbyStandPicker';
import { useSendDecision } from '../hooks/moderation/useSendDecision';
import { useSingleFlight } from '../hooks/useSingleFlight';
import type { RootScreenProps } from '../navigation/routeParams';
import type { StandReference } from '../offline/writes';
import { buildMergeAction } from '../utils/moderation/standModeration';

export function MergeStandScreen({ navigation, route }: RootScreenProps<'MergeStand'>): ReactNode {
  const { stand } = route.params;
  const [target, setTarget] = useState<StandReference | null>(null);
  const { submitDecision, isSending } = useSendDecision();

  const mergeStands = useSingleFlight(async () => {
    const isSettled = target !== null && (await submitDecision(buildMergeAction(stand, target)));
    // The moderator can close the screen while the request is in flight.
    if (isSettled && navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <FormScreen
      title="Merge stand"
      footer={
        <DecisionSubmitButton
          label="Merge stands"
          disabled={target === null}
          isBusy={isSending}
          onPress={mergeStands}
        />
      }
    >
      <AppText variant="heading">{stand.name}</AppText>
      <Notice text="This listing goes away for good. Its photos, updates, goods and followers move to the stand that stays, and its owners get a pending claim there." />
      <Field label="Which stand stays?">
        <NearbyStandPicker stand={stand} selectedId={target?.id} onSelect={setTarget} />
      </Field>
    </FormScreen>
  );
}
