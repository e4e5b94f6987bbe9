import { getRadarLayout } from '@/components/reports/radarLayout';

test('stacks English labels to keep the radar large on a narrow phone', () => {
  expect(getRadarLayout(280, 5, 'en')).toMatchObject({
    isStacked: true,
    radius: expect.closeTo(81.2),
  });
});

test('keeps labels beside the axes where there is room', () => {
  expect(getRadarLayout(350, 5, 'en')).toMatchObject({ isStacked: false, radius: 89 });
});

test('does not stack the labels of more than six axes', () => {
  expect(getRadarLayout(280, 7, 'en').isStacked).toBe(false);
});
