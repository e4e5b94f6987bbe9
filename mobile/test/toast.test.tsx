import { sizes, spacing } from '@spotlit/common/tokens';
import { act, screen } from '@testing-library/react-native';

import { showToast } from '@/components/ui/toast';

import { renderRoute } from './support/renderRoute';

async function showToastAt(href: string) {
  await renderRoute(href);
  await act(async () => showToast('Saved'));
  return screen.UNSAFE_getAllByProps({ role: 'status' }).at(-1);
}

test("starts left of a tab screen's title", async () => {
  const toast = await showToastAt('/me');

  expect(toast).toHaveStyle({ marginLeft: spacing.md });
});

test('leaves the back button of other screens uncovered', async () => {
  const toast = await showToastAt('/settings');

  expect(toast).toHaveStyle({ marginLeft: sizes.touchTarget });
});
