import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

interface RadioRowProps extends Pick<ListRowProps, 'label' | 'description' | 'icon' | 'testID'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      accessory={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={24}
          color={isSelected ? 'accent' : 'outline'}
        />
      }
    />
  );
}
