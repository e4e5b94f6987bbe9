import type { Role } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBusiness, IoLockClosed, IoPhonePortrait } from 'react-icons/io5';
import { Navigate, Outlet } from 'react-router';

import { LinkButton } from '@/components/ui/Button';
import { useCurrentUser } from '@/session';

import { MessagePage } from './MessagePage';
import { getNavigation } from './navigation';

/** Opens the user's first page, or explains why the console has none for them. */
export function HomeRedirect(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const homeItem = getNavigation(user)[0]?.items[0];

  if (homeItem) return <Navigate to={homeItem.path} replace />;
  if (user.role === 'expert') {
    return (
      <MessagePage
        icon={IoPhonePortrait}
        title={t('shell.expert.title')}
        message={t('shell.expert.message')}
      />
    );
  }
  return (
    <MessagePage
      icon={IoBusiness}
      title={t('shell.noCompany.title')}
      message={t('shell.noCompany.message')}
    />
  );
}

export function RoleGuard({ roles }: { roles: Role[] }): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();

  if (getNavigation(user).length === 0) return <Navigate to="/" replace />;
  if (roles.includes(user.role)) return <Outlet />;
  return (
    <MessagePage
      icon={IoLockClosed}
      title={t('shell.forbiddenTitle')}
      message={t('errors.forbidden')}
    >
      <LinkButton to="/" variant="primary">
        {t('common.goHome')}
      </LinkButton>
    </MessagePage>
  );
}
