import type { ParseKeys } from 'i18next';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconType } from 'react-icons';
import { NavLink } from 'react-router';

interface NavigationItem {
  path: string;
  labelKey: ParseKeys;
  icon: IconType;
  Badge?: ComponentType;
}

export interface NavigationGroup {
  titleKey?: ParseKeys;
  items: NavigationItem[];
}

export const SIDEBAR_ROW_CLASSES =
  'flex h-10 w-full shrink-0 items-center gap-3 rounded-pill px-3.5 font-semibold text-muted transition hover:bg-surface-secondary hover:text-primary';

export function NavigationLink({
  path,
  labelKey,
  icon: Icon,
  Badge,
}: NavigationItem): ReactElement {
  const { t } = useTranslation();
  return (
    <NavLink
      to={path}
      className={`${SIDEBAR_ROW_CLASSES} aria-[current=page]:bg-brand-tint aria-[current=page]:text-primary`}
    >
      <Icon aria-hidden size={20} className="shrink-0" />
      {t(labelKey)} {Badge && <Badge />}
    </NavLink>
  );
}
