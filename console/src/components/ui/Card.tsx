import type { ReactElement, ReactNode } from 'react';

interface CardProps {
  title?: string;
  description?: string;
  className?: string;
  children: ReactNode;
}

export function Card({ title, description, className = '', children }: CardProps): ReactElement {
  return (
    <section
      className={`flex min-w-0 break-inside-avoid flex-col gap-4 rounded-card border border-line bg-surface-secondary p-5 ${className}`}
    >
      {title && (
        <div>
          <h2 className="text-heading">{title}</h2>
          {description && <p className="mt-0.5 text-muted">{description}</p>}
        </div>
      )}
      {children}
    </section>
  );
}
