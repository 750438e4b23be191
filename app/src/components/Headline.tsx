import type { ReactNode } from 'react';

import { Column } from './Stack';
import { Text } from './Text';

/** The title of a sheet and the sentence under it. */
export function Headline({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Column gap="xs">
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </Column>
  );
}
