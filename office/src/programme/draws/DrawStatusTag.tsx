import type { DrawStatus } from '@punnet/domain/draws';
import type { ComponentProps, ReactNode } from 'react';

import { Tag } from '../../components/Tag';

const STATUS_TAGS: Record<DrawStatus, ComponentProps<typeof Tag>> = {
  upcoming: { label: 'Scheduled', tint: 'fish' },
  open: { label: 'Open', tint: 'produce' },
  closed: { label: 'Being drawn', tint: 'peach' },
  drawn: { label: 'Ended' },
};

export function DrawStatusTag({ status }: { status: DrawStatus }): ReactNode {
  return <Tag {...STATUS_TAGS[status]} />;
}
