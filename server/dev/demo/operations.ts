import { randomUUID } from 'node:crypto';
import { runInTransaction } from '../../src/db/transaction.ts';
import type { Dependencies } from '../../src/dependencies.ts';
import { suspendCompany, verifyCompany } from '../../src/modules/operator/companies/companies.ts';
import { recordGiftSettlement } from '../../src/modules/operator/rewards/service.ts';
import { receivePaymentNotification } from '../../src/modules/orders/payments.ts';
import { placeQuotaOrder } from '../../src/modules/orders/placement.ts';
import { getPriceList } from '../../src/modules/orders/prices.ts';
import { cancelUnpaidOrder } from '../../src/modules/orders/state.ts';
import { awardPoints } from '../../src/modules/points/service.ts';
import { listRewards } from '../../src/modules/rewards/listing.ts';
import { fileDispute } from '../../src/modules/team/joining.ts';
import { redeemReward } from '../../src/workflows/redeem-reward.ts';
import {
  createAccount,
  createCompanyAdmin,
  generateCreditCode,
  type EmployerAccount,
} from '../factories/accounts.ts';
import type { DemoAccounts } from './accounts.ts';

const GIFT_ORDERS = [
  {
    recipient: '沈佳怡',
    address: '上海市徐汇区漕溪北路 88 号 1204 室',
    tracking: 'SF 1402 8837 6610',
  },
  { recipient: 'Oliver Lam', address: 'Room 502, 18 Keyuan Road, Nanshan District, Shenzhen' },
  { recipient: '何俊杰', address: '成都市高新区天府三街 199 号 3 栋 806 室' },
];

async function seedGiftOrders(dependencies: Dependencies, operatorId: string): Promise<void> {
  for (const [index, { recipient, address, tracking }] of GIFT_ORDERS.entries()) {
    const user = await createAccount(dependencies, 'candidate', { displayName: recipient });
    const { items } = await listRewards(dependencies, user, { limit: 50 });
    const gift = items.filter(({ kind }) => kind === 'gift')[index];
    if (!gift) throw new Error(`the reward catalogue has no gift at index ${index}`);

    await runInTransaction(dependencies, (transaction) =>
      awardPoints(transaction, {
        userId: user.id,
        delta: gift.cost,
        reason: 'course',
        sourceKey: randomUUID(),
      }),
    );
    const { id } = await redeemReward(dependencies, user, gift.id, {
      id: randomUUID(),
      expectedCost: gift.cost,
      deliveryAddress: { recipient, phone: user.phone, address },
    });
    if (tracking) {
      await recordGiftSettlement(dependencies, operatorId, id, {
        status: 'shipped',
        note: tracking,
      });
    }
  }
}

/** A payment that arrives after the order's cancellation makes a refund due. */
async function seedDueRefund(dependencies: Dependencies, admin: EmployerAccount): Promise<void> {
  const [pack] = (await getPriceList(dependencies)).quotaPacks;
  if (!pack) throw new Error('the price list has no quota pack');
  const order = { orderId: randomUUID(), amountFen: pack.amountFen };
  await placeQuotaOrder(dependencies, admin, { ...order, pack: pack.code });
  await cancelUnpaidOrder(dependencies, admin.companyId, order.orderId);
  await receivePaymentNotification(dependencies, {
    ...order,
    transactionId: randomUUID(),
    outcome: 'paid',
  });
}

async function seedDisputedCompany(dependencies: Dependencies): Promise<void> {
  const creditCode = generateCreditCode();
  await createCompanyAdmin(
    dependencies,
    { name: '成都青禾餐饮管理有限公司', creditCode, industry: 'hospitality', size: '20-99' },
    { displayName: '罗建国' },
  );
  const claimant = await createAccount(dependencies, 'recruiter', { displayName: '邓晓雯' });
  await fileDispute(dependencies, claimant, {
    creditCode,
    reason: '我是公司的人事经理。注册人已于去年离职，我可以提供营业执照原件。',
  });
}

async function seedSuspendedCompany(dependencies: Dependencies, operatorId: string): Promise<void> {
  const { companyId } = await createCompanyAdmin(
    dependencies,
    { name: 'Quickstep Staffing', size: '20-99' },
    { displayName: 'Victor Ma' },
  );
  await suspendCompany(dependencies, operatorId, companyId, {
    reason: 'Candidates reported being asked for a training fee.',
    isCreditCodeReleased: false,
  });
}

/** Companies in every status, a dispute, a refund and gift orders, with their audit entries. */
export async function seedOperations(
  dependencies: Dependencies,
  { operator }: DemoAccounts,
): Promise<void> {
  const admin = await createCompanyAdmin(
    dependencies,
    { name: 'Eastgate Precision Parts', industry: 'manufacturing' },
    { displayName: 'Helen Guo' },
  );
  await verifyCompany(dependencies, operator.id, admin.companyId);
  await seedDueRefund(dependencies, admin);
  await seedDisputedCompany(dependencies);
  await seedSuspendedCompany(dependencies, operator.id);
  await seedGiftOrders(dependencies, operator.id);
}
