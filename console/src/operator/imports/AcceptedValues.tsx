import type { ImportKind } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { StatusChip } from '@/components/ui/StatusChip';

const COMPETENCY_COLUMN = ['operator.catalog.competency', 'labels.competency'] as const;

/** The translation keys of each column's header and of its values. */
const COLUMNS_BY_KIND = {
  questions: [COMPETENCY_COLUMN, ['operator.catalog.industry', 'labels.industry']],
  courses: [
    ['operator.courses.category', 'labels.courseCategory'],
    COMPETENCY_COLUMN,
    ['operator.status', 'operator.courses.statuses'],
  ],
} as const;

export function AcceptedValues({ kind }: { kind: ImportKind }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card title={t('operator.imports.acceptedValues')}>
      <dl className="grid grid-cols-[auto_1fr] gap-x-6 gap-y-4">
        {COLUMNS_BY_KIND[kind].map(([headerKey, valuesKey]) => (
          <div key={headerKey} className="contents">
            <dt className="font-semibold text-secondary">{t(headerKey)}</dt>
            <dd className="flex flex-wrap gap-2">
              {Object.values<string>(t(valuesKey, { returnObjects: true })).map((label) => (
                <StatusChip key={label} label={label} />
              ))}
            </dd>
          </div>
        ))}
      </dl>
    </Card>
  );
}
