import type { LocalizedText } from '../../domain/language.ts';
import {
  formatCompanyName,
  formatCompanyText,
  type NamedCompany,
} from '../accounts/company-text.ts';
import type { MessageKind } from './tables.ts';

interface MessageSubject {
  company: NamedCompany;
  title: string;
}

export const MESSAGE_TITLES: Record<MessageKind, LocalizedText> = {
  invitation: { en: 'Interview invitation', zh: '面试邀请' },
  reminder: { en: 'Your interview is waiting', zh: '你有一场面试待完成' },
};

export function buildMessageBody(kind: MessageKind, subject: MessageSubject): LocalizedText {
  const companyName = formatCompanyName(subject.company);
  const title = formatCompanyText(subject.company, subject.title);
  return kind === 'invitation'
    ? {
        en: `${companyName.en} invites you to a video interview for ${title}.`,
        zh: `${companyName.zh}邀请你参加「${title}」的视频面试。`,
      }
    : {
        en: `${companyName.en} is waiting for your video interview for ${title}.`,
        zh: `${companyName.zh}正在等待你完成「${title}」的视频面试。`,
      };
}

export function buildSmsText(
  body: LocalizedText,
  inviteCode: string,
  inviteUrl: string,
): LocalizedText {
  return {
    en: `Spotlit: ${body.en} Invite code ${inviteCode}: ${inviteUrl}`,
    zh: `【聚光面试】${body.zh}邀请码 ${inviteCode}：${inviteUrl}`,
  };
}
