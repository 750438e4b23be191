import type { ReactNode } from 'react';

import { Icon } from './Icon';

export function RadioMark({ isSelected }: { isSelected: boolean }): ReactNode {
  return (
    <Icon
      name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
      size={26}
      color={isSelected ? 'good' : 'muted'}
    />
  );
}
