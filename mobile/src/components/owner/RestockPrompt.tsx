import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePostUpdate } from '../../hooks/owner/usePostUpdate';
import type { RestockOffer } from '../../hooks/owner/useRestockOffer';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { layout } from '../../styles/layout';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';

export function RestockPrompt({ offer }: { offer: RestockOffer }): ReactNode {
  const postUpdate = usePostUpdate(offer.stand);
  const acceptOffer = useSingleFlight(async () => {
    if (await postUpdate(offer.text)) {
      offer.dismissOffer();
    }
  });

  return (
    <View style={layout.row} testID="restock-prompt">
      <View style={layout.fill} collapsable={false} aria-live="polite">
        <AppText variant="metadata">Tell your followers?</AppText>
        <AppText numberOfLines={4}>“{offer.text}”</AppText>
      </View>
      <Button label="Post" accessibilityHint={offer.text} onPress={acceptOffer} />
      <IconButton icon="close" label="Not now" color="secondaryText" onPress={offer.dismissOffer} />
    </View>
  );
}
