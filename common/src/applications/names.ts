import { format } from 'date-fns/format';

import type { ApplicationSummary } from '../api/generated';
import { formatPhone } from '../phone';

/** An invitation may have only a number, and a withdrawn application has neither. */
export function getApplicantName(
  application?: Pick<ApplicationSummary, 'name' | 'phone'>,
): string | null {
  if (application?.name) return application.name;
  return application?.phone ? formatPhone(application.phone) : null;
}

export function getExportFileName(openingTitle: string): string {
  return `${openingTitle} ${format(new Date(), 'yyyy-MM-dd')}.csv`;
}
