import type { ReactNode } from 'react';

import { useAnnouncement } from '../libs/useAnnouncement';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <Text role="alert" variant="smallStrong" color="bad">
      {message}
    </Text>
  );
}
