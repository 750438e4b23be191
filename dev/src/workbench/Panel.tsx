import type { ReactNode } from 'react';

interface PanelProps {
  title: string;
  error?: Error | null;
  children: ReactNode;
}

export function Panel({ title, error, children }: PanelProps): ReactNode {
  return (
    <section className="panel" aria-label={title}>
      <h2>{title}</h2>
      {children}
      {error && (
        <p role="alert" className="error">
          {error.message}
        </p>
      )}
    </section>
  );
}
