import {
  useDisputes,
  useFailedJobs,
  useGifts,
  useRefunds,
} from '@spotlit/common/queries/operatorAdministration';
import type { ReactElement } from 'react';
import {
  IoBookOutline,
  IoBriefcaseOutline,
  IoBusinessOutline,
  IoChatbubbleEllipsesOutline,
  IoCubeOutline,
  IoFlagOutline,
  IoGiftOutline,
  IoPeopleOutline,
  IoPricetagOutline,
  IoReceiptOutline,
  IoTimeOutline,
  IoWarningOutline,
} from 'react-icons/io5';

import type { NavigationGroup } from '@/components/shell/NavigationLink';
import { QueueBadge } from '@/components/shell/QueueBadge';

const GiftsBadge = (): ReactElement => (
  <QueueBadge query={useGifts({ status: 'awaiting_shipment' })} />
);
const DisputesBadge = (): ReactElement => <QueueBadge query={useDisputes({ status: 'open' })} />;
const RefundsBadge = (): ReactElement => <QueueBadge query={useRefunds({ status: 'due' })} />;
const FailedJobsBadge = (): ReactElement => <QueueBadge query={useFailedJobs()} />;

/** The operator's sidebar. The first entry is their home page. */
export const operatorNavigation: NavigationGroup[] = [
  {
    titleKey: 'operator.groups.content',
    items: [
      { path: '/operator/positions', labelKey: 'operator.nav.positions', icon: IoBriefcaseOutline },
      {
        path: '/operator/questions',
        labelKey: 'operator.nav.questions',
        icon: IoChatbubbleEllipsesOutline,
      },
      { path: '/operator/courses', labelKey: 'operator.nav.courses', icon: IoBookOutline },
    ],
  },
  {
    titleKey: 'operator.groups.points',
    items: [
      { path: '/operator/rewards', labelKey: 'operator.nav.rewards', icon: IoGiftOutline },
      {
        path: '/operator/gifts',
        labelKey: 'operator.nav.gifts',
        icon: IoCubeOutline,
        Badge: GiftsBadge,
      },
    ],
  },
  {
    titleKey: 'operator.groups.employers',
    items: [
      { path: '/operator/companies', labelKey: 'operator.nav.companies', icon: IoBusinessOutline },
      {
        path: '/operator/disputes',
        labelKey: 'operator.nav.disputes',
        icon: IoFlagOutline,
        Badge: DisputesBadge,
      },
      { path: '/operator/prices', labelKey: 'operator.nav.prices', icon: IoPricetagOutline },
      {
        path: '/operator/refunds',
        labelKey: 'operator.nav.refunds',
        icon: IoReceiptOutline,
        Badge: RefundsBadge,
      },
    ],
  },
  {
    titleKey: 'operator.groups.system',
    items: [
      { path: '/operator/staff', labelKey: 'operator.nav.staff', icon: IoPeopleOutline },
      {
        path: '/operator/failed-jobs',
        labelKey: 'operator.nav.jobs',
        icon: IoWarningOutline,
        Badge: FailedJobsBadge,
      },
      { path: '/operator/audit-log', labelKey: 'operator.nav.audit', icon: IoTimeOutline },
    ],
  },
];
