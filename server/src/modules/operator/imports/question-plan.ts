import type { Dependencies } from '../../../dependencies.ts';
import type { LocalizedText } from '../../../domain/language.ts';
import { positions } from '../../catalog/tables.ts';
import { eq } from 'drizzle-orm';
import { getDuplicateKey, loadDuplicateKeys } from '../catalog/questions.ts';
import { MAX_POSITION_TITLE_LENGTH, MAX_QUESTION_LENGTH } from '../catalog/schemas.ts';
import type { ImportPlan } from './format.ts';
import { COMPETENCIES_BY_NAME, indexNames, INDUSTRY_NAMES } from './names.ts';
import { storeBanks, type ImportedBank } from './question-storage.ts';
import type { RowReader } from './row-reader.ts';

export type QuestionKey =
  'code' | 'titleEn' | 'titleZh' | 'industry' | 'competency' | 'textEn' | 'textZh';
type Row = RowReader<QuestionKey>;

interface PlannedBank extends ImportedBank {
  firstRow: Row;
  duplicateKeys: Set<string>;
}

const INDUSTRIES_BY_NAME = indexNames(INDUSTRY_NAMES);

/** The script checks catch swapped columns, and Chinese that was saved as question marks. */
function readQuestionText(row: Row): LocalizedText | undefined {
  const en = row.readText('textEn', MAX_QUESTION_LENGTH);
  const zh = row.readText('textZh', MAX_QUESTION_LENGTH);
  if (en !== undefined && !/[a-z]/i.test(en)) return row.addError('textEn', 'wrong_language');
  if (zh !== undefined && !/\p{Script=Han}/u.test(zh))
    return row.addError('textZh', 'wrong_language');
  return en && zh ? { en, zh } : undefined;
}

function readNewPosition(row: Row): ImportedBank['newPosition'] {
  if (row.getCell('titleEn') === '' && row.getCell('titleZh') === '') {
    return row.addError('code', 'unknown_position');
  }
  const en = row.readText('titleEn', MAX_POSITION_TITLE_LENGTH);
  const zh = row.readText('titleZh', MAX_POSITION_TITLE_LENGTH);
  const industry = row.readChoice('industry', INDUSTRIES_BY_NAME);
  return en && zh && industry ? { title: { en, zh }, industry } : undefined;
}

async function startBank(dependencies: Dependencies, code: string, row: Row): Promise<PlannedBank> {
  const [position] = await dependencies.db
    .select({ id: positions.id })
    .from(positions)
    .where(eq(positions.code, code));
  return {
    code,
    firstRow: row,
    newPosition: position ? undefined : readNewPosition(row),
    duplicateKeys: position ? await loadDuplicateKeys(dependencies, position.id) : new Set(),
    questions: [],
  };
}

export function createQuestionPlan(dependencies: Dependencies): ImportPlan<QuestionKey> {
  const banks = new Map<string, PlannedBank>();
  let questionCount = 0;
  let duplicateCount = 0;

  async function readBank(row: Row): Promise<PlannedBank | undefined> {
    const code = row.readCode('code');
    if (code === undefined) return undefined;
    const bank = banks.get(code) ?? (await startBank(dependencies, code, row));
    banks.set(code, bank);
    if (bank.newPosition) row.checkSameAs(bank.firstRow, ['titleEn', 'titleZh', 'industry']);
    return bank;
  }

  return {
    async addRow(row) {
      const bank = await readBank(row);
      const competency = row.readChoice('competency', COMPETENCIES_BY_NAME);
      const text = readQuestionText(row);
      if (!bank || !competency || !text) return;

      const duplicateKey = getDuplicateKey({ text });
      if (bank.duplicateKeys.has(duplicateKey)) {
        duplicateCount += 1;
        return;
      }
      bank.duplicateKeys.add(duplicateKey);
      bank.questions.push({ competency, text });
      questionCount += 1;
    },
    listTotals: () => [
      { name: 'new_questions', count: questionCount },
      {
        name: 'new_positions',
        count: [...banks.values()].filter((bank) => bank.newPosition).length,
      },
      { name: 'duplicate_questions', count: duplicateCount },
    ],
    store: () => storeBanks(dependencies, [...banks.values()]),
  };
}
