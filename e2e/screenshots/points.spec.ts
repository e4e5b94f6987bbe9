import { callDevRoute, createCandidate } from '../support/accounts';
import { openApp } from '../support/app';
import { test, waitForAnimations } from '../support/screenshots';

const TEXTS = {
  en: {
    gift: 'Interview notebook',
    expensiveGift: 'Canvas tote bag',
    address: '88 Century Avenue, Pudong, Shanghai',
  },
  zh: { gift: '面试笔记本', expensiveGift: '帆布托特包', address: '上海市浦东新区世纪大道 88 号' },
};

test('points and rewards', async ({ page, t, language, capture }) => {
  const pressButton = (name) => page.getByRole('button', { name }).last().click();
  const candidate = await createCandidate({ language });
  await openApp(page, candidate, '/points');
  await page.getByText(t('points.history.emptyTitle')).waitFor();
  await capture('empty');
  await pressButton(t('points.redemptions.title'));
  await page.getByText(t('points.redemptions.emptyTitle')).waitFor();
  await capture('redemptions-empty');
  await page.goBack();

  await callDevRoute('/fixtures/points', { userId: candidate.user.id, delta: 130 });
  await pressButton(t('points.checkIn.action'));
  await page.getByText(t('points.checkIn.done')).waitFor();
  await capture('history', { height: 900 });

  await pressButton(t('points.rewards.title'));
  await page.getByText(TEXTS[language].gift).waitFor();
  await capture('rewards');
  await pressButton(TEXTS[language].expensiveGift);
  await page.getByText(t('points.rewards.gift')).waitFor();
  await capture('reward-unaffordable');

  await page.goBack();
  await pressButton(TEXTS[language].gift);
  await capture('reward');
  await pressButton(t('points.rewards.redeem'));
  await waitForAnimations(page);
  await page
    .getByRole('textbox', { name: t('points.address.address') })
    .fill(TEXTS[language].address);
  await capture('address');
  await pressButton(t('common.continue'));
  await capture('confirm');
  await pressButton(t('points.rewards.redeem'));
  await page.getByText(t('labels.redemptionStatus.awaiting_shipment')).waitFor();
  await capture('redemptions');
});
