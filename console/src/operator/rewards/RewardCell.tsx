import type { RewardIcon } from '@spotlit/common/api';
import type { ReactElement } from 'react';
import type { IconType } from 'react-icons';
import {
  IoBagHandle,
  IoBook,
  IoBulb,
  IoCafe,
  IoChatbubbles,
  IoCompass,
  IoDocumentText,
  IoGift,
  IoHeadset,
  IoShieldCheckmark,
} from 'react-icons/io5';

import { TwoLineCell } from '../components/cells';

const ICONS: Record<RewardIcon, IconType> = {
  document: IoDocumentText,
  chat: IoChatbubbles,
  compass: IoCompass,
  shield: IoShieldCheckmark,
  book: IoBook,
  cup: IoCafe,
  bag: IoBagHandle,
  headset: IoHeadset,
  light: IoBulb,
  gift: IoGift,
};

export function RewardCell({
  icon,
  title,
  detail,
}: {
  icon: RewardIcon;
  title: string;
  detail: string;
}): ReactElement {
  const Icon = ICONS[icon];
  return (
    <div className="flex items-center gap-3">
      <span className="rounded-input bg-brand-tint p-2.5 text-brand-text">
        <Icon aria-hidden size={20} />
      </span>
      <div className="min-w-0">
        <TwoLineCell title={title} detail={detail} />
      </div>
    </div>
  );
}
