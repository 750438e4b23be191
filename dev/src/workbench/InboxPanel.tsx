import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { controlRoutes } from '../controlRoutes';
import { controlClient } from './clients';
import { Panel } from './Panel';

export function InboxPanel(): ReactNode {
  const { data, error } = useQuery({
    queryKey: ['inbox'],
    queryFn: () => controlClient.call(controlRoutes.listMessages),
    refetchInterval: 1000,
  });

  return (
    <Panel title="Inbox" error={error}>
      {data?.items.length === 0 && (
        <p className="muted">Mail that the server sends appears here.</p>
      )}
      <div className="messages">
        {data?.items.map(message => (
          <details key={message.index}>
            <summary>
              <strong>{message.subject}</strong> <span className="muted">{message.to}</span>
            </summary>
            <iframe
              title={message.subject}
              sandbox="allow-popups"
              loading="lazy"
              srcDoc={message.html}
            />
          </details>
        ))}
      </div>
    </Panel>
  );
}
