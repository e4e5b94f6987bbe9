import { runInTransaction } from '../../db/transaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { recordAuditEntry } from '../operator/audit/service.ts';
import {
  CheckType,
  QuotaPack,
  type OrderDetails,
  type PriceCode,
  type PriceList,
} from './schemas.ts';
import { prices } from './tables.ts';

const STARTING_PRICES_FEN: Record<PriceCode, number> = {
  quota_10: 9900,
  quota_50: 39_900,
  quota_200: 129_900,
  identity: 2000,
  education: 5000,
  employment: 12_000,
  court_records: 8000,
  outsourcing_hire: 200_000,
};

export const PACK_DOWNLOAD_COUNTS: Record<QuotaPack, number> = {
  quota_10: 10,
  quota_50: 50,
  quota_200: 200,
};

async function getPricesFen({ db }: Dependencies): Promise<Record<PriceCode, number>> {
  const pricesFen = { ...STARTING_PRICES_FEN };
  for (const { code, amountFen } of await db.select().from(prices)) pricesFen[code] = amountFen;
  return pricesFen;
}

export async function getPriceList(dependencies: Dependencies): Promise<PriceList> {
  const pricesFen = await getPricesFen(dependencies);
  return {
    quotaPacks: QuotaPack.options.map((code) => ({
      code,
      downloadCount: PACK_DOWNLOAD_COUNTS[code],
      amountFen: pricesFen[code],
    })),
    checks: CheckType.options.map((code) => ({ code, amountFen: pricesFen[code] })),
    outsourcingHireFen: pricesFen.outsourcing_hire,
  };
}

export async function computeAmountFen(
  dependencies: Dependencies,
  details: OrderDetails,
): Promise<number> {
  const pricesFen = await getPricesFen(dependencies);
  switch (details.type) {
    case 'quota':
      return pricesFen[details.pack];
    case 'background_check':
      return details.checkTypes.reduce((total, checkType) => total + pricesFen[checkType], 0);
    case 'outsourcing':
      return details.headcount * pricesFen.outsourcing_hire;
  }
}

/** Orders that exist keep their amount. */
export function setPrice(
  dependencies: Dependencies,
  operatorId: string,
  code: PriceCode,
  amountFen: number,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const previousAmountFen = (await getPricesFen(transaction))[code];
    await transaction.db
      .insert(prices)
      .values({ code, amountFen })
      .onConflictDoUpdate({ target: prices.code, set: { amountFen } });
    await recordAuditEntry(transaction, operatorId, {
      action: 'price_changed',
      subjectId: code,
      subject: code,
      details: { previousAmountFen, amountFen },
    });
  });
}
