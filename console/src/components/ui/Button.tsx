import type { ComponentProps, ReactElement } from 'react';
import type { IconType } from 'react-icons';
import { Link, type LinkProps } from 'react-router';

const BASE_CLASSES =
  'inline-flex shrink-0 items-center justify-center gap-2 rounded-pill font-heading font-bold whitespace-nowrap transition active:scale-97 disabled:opacity-50';

const VARIANT_CLASSES = {
  primary: 'gradient-outline hover:brightness-125',
  secondary: 'border border-line bg-surface-secondary hover:bg-surface',
  ghost: 'text-brand-text hover:bg-surface-secondary',
  destructive: 'bg-tone-tint text-tone-text hover:brightness-125',
};

const SIZE_CLASSES = { large: 'h-13 px-6 text-body', medium: 'h-11 px-5', small: 'h-9 px-3.5' };

interface Appearance {
  variant?: keyof typeof VARIANT_CLASSES;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconType;
  className?: string;
}

function getClassName({
  variant = 'secondary',
  size = 'medium',
  className = '',
}: Appearance): string {
  return `${BASE_CLASSES} ${VARIANT_CLASSES[variant]} ${SIZE_CLASSES[size]} ${className}`;
}

export function Button({
  variant,
  size,
  icon: Icon,
  className,
  loading = false,
  disabled,
  children,
  ...buttonProps
}: Appearance & ComponentProps<'button'> & { loading?: boolean }): ReactElement {
  return (
    <button
      type="button"
      data-tone={variant === 'destructive' ? 'danger' : undefined}
      disabled={disabled || loading}
      aria-busy={loading}
      className={getClassName({ variant, size, className })}
      {...buttonProps}
    >
      {loading && <span className="size-4 animate-spin rounded-pill border-2 border-t-line" />}
      {Icon && !loading && <Icon aria-hidden size={18} />}
      {children}
    </button>
  );
}

export function LinkButton({
  variant,
  size,
  icon: Icon,
  className,
  children,
  ...linkProps
}: Appearance & LinkProps): ReactElement {
  return (
    <Link className={getClassName({ variant, size, className })} {...linkProps}>
      {Icon && <Icon aria-hidden size={18} />}
      {children}
    </Link>
  );
}

export function IconButton({
  icon: Icon,
  label,
  ...buttonProps
}: { icon: IconType; label: string } & Omit<ComponentProps<'button'>, 'className'>): ReactElement {
  return (
    <button
      type="button"
      aria-label={label}
      title={label}
      className={`${BASE_CLASSES} size-9 text-secondary enabled:hover:bg-surface`}
      {...buttonProps}
    >
      <Icon aria-hidden size={20} />
    </button>
  );
}
