import type { ReactNode } from 'react';
import { Button } from '../common/Button';

interface ShowAllGoodsButtonProps {
  itemCount: number;
  isExpanded: boolean;
  onPress: () => void;
}

export function ShowAllGoodsButton({
  itemCount,
  isExpanded,
  onPress,
}: ShowAllGoodsButtonProps): ReactNode {
  return (
    <Button
      variant="text"
      icon={isExpanded ? 'chevron-up' : 'chevron-down'}
      label={isExpanded ? 'Show fewer' : `Show all ${itemCount} goods`}
      aria-expanded={isExpanded}
      onPress={onPress}
    />
  );
}
