import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { zhCN } from 'date-fns/locale/zh-CN';

import type { Language } from './api/generated';

type DateInput = Date | string | number;

const LOCALES = {
  en: {
    dateLocale: enUS,
    day: 'MMM d',
    dayWithYear: 'MMM d, yyyy',
    month: 'MMM yyyy',
    time: 'h:mm a',
    justNow: 'Just now',
  },
  zh: {
    dateLocale: zhCN,
    day: 'M月d日',
    dayWithYear: 'yyyy年M月d日',
    month: 'yyyy年M月',
    time: 'HH:mm',
    justNow: '刚刚',
  },
};

const MINUTE_MS = 60_000;
const WEEK_MS = 7 * 24 * 60 * MINUTE_MS;

export interface Formatter {
  /** Omits the year when it is the current one. */
  formatDate: (date: DateInput) => string;
  formatMonth: (date: DateInput) => string;
  formatTime: (date: DateInput) => string;
  formatDateTime: (date: DateInput) => string;
  /** "5 minutes ago" or "in 2 days"; the date itself beyond one week. */
  formatRelativeTime: (date: DateInput) => string;
  formatNumber: (value: number) => string;
  formatPercent: (ratio: number) => string;
  formatMoney: (amountFen: number) => string;
}

export function createFormatter(language: Language): Formatter {
  const patterns = LOCALES[language];
  const locale = patterns.dateLocale;
  const numberFormat = new Intl.NumberFormat(locale.code);
  const centsFormat = new Intl.NumberFormat(locale.code, { minimumFractionDigits: 2 });

  const formatDate = (date: DateInput) =>
    format(date, isSameYear(date, Date.now()) ? patterns.day : patterns.dayWithYear, { locale });
  const formatTime = (date: DateInput) => format(date, patterns.time, { locale });

  return {
    formatDate,
    formatTime,
    formatMonth: (date) => format(date, patterns.month, { locale }),
    formatDateTime: (date) => `${formatDate(date)} ${formatTime(date)}`,
    formatRelativeTime: (date) => {
      const distanceMs = Math.abs(Date.now() - new Date(date).getTime());
      if (distanceMs < MINUTE_MS) return patterns.justNow;
      if (distanceMs > WEEK_MS) return formatDate(date);
      return formatDistanceStrict(date, Date.now(), { addSuffix: true, locale });
    },
    formatNumber: (value) => numberFormat.format(value),
    formatPercent: (ratio) => `${Math.round(ratio * 100)}%`,
    formatMoney: (amountFen) =>
      `¥${(amountFen % 100 === 0 ? numberFormat : centsFormat).format(amountFen / 100)}`,
  };
}

/** Formats as m:ss. */
export function formatDuration(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}

export function formatFileSize(byteCount: number): string {
  const kilobytes = Math.ceil(byteCount / 1024);
  return kilobytes < 1024 ? `${kilobytes} KB` : `${(kilobytes / 1024).toFixed(1)} MB`;
}
