import type { OperatorContact } from '@spotlit/common/api';
import { formatPhone } from '@spotlit/common/phone';
import type { ReactElement } from 'react';

export function ContactCell({
  contact: { displayName, phone },
}: {
  contact: OperatorContact;
}): ReactElement {
  return (
    <div className="max-w-48">
      <p className="truncate">{displayName}</p>
      <p className={`whitespace-nowrap ${displayName ? 'text-caption text-muted' : ''}`}>
        {formatPhone(phone ?? '')}
      </p>
    </div>
  );
}
