import type { ExpertColleague } from '@spotlit/common/api';
import { useExpertColleagues } from '@spotlit/common/queries/experts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/ui/Avatar';
import { IconCircle } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';

interface HandoverOptionsProps {
  /** Null stands for the queue. */
  onSelect: (colleague: ExpertColleague | null) => void;
}

export function HandoverOptions({ onSelect }: HandoverOptionsProps): ReactElement {
  const { t } = useTranslation();
  const colleagues = useExpertColleagues();
  return (
    <>
      <ListRow
        variant="plain"
        leading={<IconCircle name="file-tray-full" tone="neutral" size={44} />}
        title={t('expert.actions.toQueue')}
        subtitle={t('expert.actions.toQueueHint')}
        onPress={() => onSelect(null)}
      />
      <QueryState query={colleagues} compact>
        {(items) =>
          items.map((colleague) => (
            <ListRow
              key={colleague.id}
              variant="plain"
              leading={<Avatar name={colleague.displayName} />}
              title={colleague.displayName ?? t('chat.hrExpert')}
              subtitle={
                colleague.openThreadCount === 0
                  ? t('expert.actions.noneOpen')
                  : t('expert.actions.openCount', { count: colleague.openThreadCount })
              }
              onPress={() => onSelect(colleague)}
            />
          ))
        }
      </QueryState>
    </>
  );
}
