import type { ThreadType } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/Chip';
import { useCurrentUser } from '@/stores/session';

interface ThreadTypeFilterProps {
  value: ThreadType | undefined;
  onChange: (type: ThreadType | undefined) => void;
}

export function ThreadTypeFilter({ value, onChange }: ThreadTypeFilterProps): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentUser();
  const types: ThreadType[] =
    role === 'candidate' ? ['expert', 'coaching'] : ['expert', 'coaching', 'order'];
  const options = [
    { value: undefined, label: t('common.all') },
    ...types.map((type) => ({ value: type, label: t(`chat.filters.${type}`) })),
  ];
  return <ChipGroup scrollable options={options} selected={value} onSelect={onChange} />;
}
