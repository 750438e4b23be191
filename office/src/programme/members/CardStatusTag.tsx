import type { Card } from '@punnet/domain/card';
import type { ReactNode } from 'react';

import { Tag } from '../../components/Tag';

export function CardStatusTag({ status }: Pick<Card, 'status'>): ReactNode {
  return status === 'active' ? (
    <Tag label="Active" tint="produce" />
  ) : (
    <Tag label="Blocked" tint="butcher" />
  );
}
