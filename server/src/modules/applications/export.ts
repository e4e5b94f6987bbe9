import { stringify } from 'csv-stringify/sync';
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { Dependencies } from '../../dependencies.ts';
import { COMPETENCIES, type Competency } from '../../domain/competency.ts';
import type { Language, LocalizedText } from '../../domain/language.ts';
import { getCompetencyDefinition } from '../../scoring/competency-model.ts';
import { getCompanyOpening } from '../openings/service.ts';
import { selectApplicationPage, type ListedApplication } from './listing.ts';
import type { ApplicationFilter, ApplicationStatus } from './schemas.ts';

const BATCH_SIZE = 2000;

const STATUS_LABELS: Record<ApplicationStatus, LocalizedText> = {
  invited: { en: 'Invited', zh: '已邀请' },
  started: { en: 'Started', zh: '面试中' },
  completed: { en: 'To review', zh: '待处理' },
  shortlisted: { en: 'Shortlisted', zh: '已入围' },
  rejected: { en: 'Rejected', zh: '已淘汰' },
  withdrawn: { en: 'Withdrawn', zh: '已撤回' },
};
const PENDING_LABEL: LocalizedText = { en: 'Requested', zh: '待复核' };

// The Swedish locale writes 2027-01-10 09:30, which Excel reads as a date in every locale.
const DATE_FORMAT = new Intl.DateTimeFormat('sv-SE', {
  dateStyle: 'short',
  timeStyle: 'short',
  timeZone: 'Asia/Shanghai',
});

/** Excel reads +8613800138000 as a number and shows 8.6138E+12. The brackets keep it text. */
function formatPhoneAsText(phone: string): string {
  const phoneNumber = parsePhoneNumberFromString(phone);
  if (!phoneNumber) return phone;
  return `(+${phoneNumber.countryCallingCode}) ${phoneNumber.nationalNumber}`;
}

interface Column {
  header: LocalizedText;
  getValue: (row: ListedApplication, language: Language) => string | number | null | undefined;
}

// Scored and total answers are separate columns, because Excel turns "3/5" into a date.
const COLUMNS: Column[] = [
  { header: { en: 'Name', zh: '姓名' }, getValue: (row) => row.name },
  {
    header: { en: 'Phone', zh: '手机号' },
    getValue: (row) => row.phone && formatPhoneAsText(row.phone),
  },
  {
    header: { en: 'Status', zh: '状态' },
    getValue: (row, language) => STATUS_LABELS[row.status][language],
  },
  {
    header: { en: 'Date (UTC+8)', zh: '时间（北京时间）' },
    getValue: (row) => DATE_FORMAT.format(row.activityAt),
  },
  { header: { en: 'AI score', zh: 'AI 评分' }, getValue: (row) => row.score?.overall },
  { header: { en: 'Scored answers', zh: '已评分题数' }, getValue: (row) => row.score?.scoredCount },
  { header: { en: 'Total answers', zh: '总题数' }, getValue: (row) => row.score?.answerCount },
  { header: { en: 'Typed answers', zh: '手动输入题数' }, getValue: (row) => row.score?.typedCount },
  {
    header: { en: 'Flagged answers', zh: '被标记题数' },
    getValue: (row) => row.score?.flaggedCount,
  },
  {
    header: { en: 'Team rating (1-5)', zh: '团队评分（1-5）' },
    getValue: (row) => row.humanRating?.toFixed(1),
  },
  {
    header: { en: 'Human review', zh: '人工复核' },
    getValue: (row, language) => (row.isReviewPending ? PENDING_LABEL[language] : null),
  },
];

function createCompetencyColumn(competency: Competency): Column {
  return {
    header: getCompetencyDefinition(competency).name,
    getValue: (row) =>
      row.competencyScores?.find((entry) => entry.competency === competency)?.score,
  };
}

function formatCsv(rows: ListedApplication[], language: Language): string {
  const scoredCompetencies = new Set(
    rows.flatMap((row) => row.competencyScores ?? []).map(({ competency }) => competency),
  );
  const columns = [
    ...COLUMNS,
    ...COMPETENCIES.filter((competency) => scoredCompetencies.has(competency)).map(
      createCompetencyColumn,
    ),
  ];
  const header = columns.map((column) => column.header[language]);
  const records = rows.map((row) => columns.map((column) => column.getValue(row, language)));
  // Without the byte order mark, Excel reads the file in the system's code page.
  return stringify([header, ...records], {
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  });
}

export async function exportApplications(
  dependencies: Dependencies,
  { companyId, language }: { companyId: string; language: Language },
  openingId: string,
  filter: ApplicationFilter,
): Promise<string> {
  await getCompanyOpening(dependencies, companyId, openingId);
  const rows: ListedApplication[] = [];
  // One snapshot, so that a report which arrives between batches neither repeats nor drops a row.
  await dependencies.db.transaction(
    async (db) => {
      let cursor: string | undefined;
      do {
        const page = await selectApplicationPage({ ...dependencies, db }, openingId, {
          ...filter,
          cursor,
          limit: BATCH_SIZE,
        });
        rows.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor !== undefined);
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  return formatCsv(rows, language);
}
