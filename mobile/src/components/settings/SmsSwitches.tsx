import type { NotificationCategory, Role } from '@spotlit/common/api';
import { useUpdateMe } from '@spotlit/common/queries/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDeviceAdapters } from '@/devices/DeviceAdapters';
import { useCurrentUser } from '@/stores/session';

const CATEGORIES_BY_ROLE: Record<Role, NotificationCategory[]> = {
  candidate: ['reports', 'hiring', 'messages'],
  employer_admin: ['hiring', 'messages', 'orders'],
  recruiter: ['hiring', 'messages', 'orders'],
  expert: ['messages'],
  operator: [],
};

export function SmsSwitches(): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useDeviceAdapters();
  const user = useCurrentUser();
  const updateMe = useUpdateMe();
  // The switch moves at once, and moves back if the request fails.
  const pendingCategories = updateMe.isPending && updateMe.variables.body.mutedSmsCategories;
  const mutedCategories = pendingCategories || user.mutedSmsCategories;

  function setCategoryEnabled(category: NotificationCategory, isEnabled: boolean): void {
    const others = mutedCategories.filter((other) => other !== category);
    updateMe.mutate({ body: { mutedSmsCategories: isEnabled ? others : [...others, category] } });
  }

  return (
    <Section title={t('settings.sms.title')} description={t('settings.sms.description')}>
      <RowGroup>
        {CATEGORIES_BY_ROLE[user.role].map((category) => (
          <SwitchRow
            key={category}
            label={t(`settings.sms.categories.${category}`)}
            value={!mutedCategories.includes(category)}
            onChange={(isEnabled) => setCategoryEnabled(category, isEnabled)}
          />
        ))}
        {user.role === 'candidate' && (
          <ListRow
            variant="plain"
            title={t('settings.sms.system')}
            onPress={sharing.openSystemSettings}
          />
        )}
      </RowGroup>
    </Section>
  );
}
