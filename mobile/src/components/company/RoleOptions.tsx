import type { TeamRole } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Checkbox } from '@/components/ui/Checkbox';
import { Column } from '@/components/ui/Flex';

const ROLES: TeamRole[] = ['recruiter', 'employer_admin'];

interface RoleOptionsProps {
  value: string;
  onChange: (role: TeamRole) => void;
}

export function RoleOptions({ value, onChange }: RoleOptionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Column role="radiogroup" aria-label={t('company.team.role')}>
      {ROLES.map((role) => (
        <Checkbox
          key={role}
          role="radio"
          label={t(`labels.role.${role}`)}
          description={t(`company.team.roles.${role}`)}
          checked={role === value}
          onChange={() => onChange(role)}
        />
      ))}
    </Column>
  );
}
