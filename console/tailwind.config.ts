import { colors, fontSizes, heroGradient, radii, tones } from '@spotlit/common/tokens';
import type { Config } from 'tailwindcss';
import plugin from 'tailwindcss/plugin';

const SCREEN_COLORS = {
  background: colors.background,
  overlay: colors.overlay,
  surface: colors.surface,
  'surface-secondary': colors.surfaceSecondary,
  line: colors.border,
  'line-strong': colors.borderStrong,
  primary: colors.text,
  secondary: colors.textSecondary,
  muted: colors.textMuted,
  placeholder: colors.textPlaceholder,
  brand: colors.brand,
  'brand-accent': colors.brandAccent,
  'brand-text': colors.brandText,
  'brand-tint': tones.brand.tint,
  'brand-fill': colors.brandFill,
  'brand-line': colors.brandBorder,
  'hero-start': heroGradient[0],
  'hero-end': heroGradient[1],
};

const PRINT_COLORS: Partial<typeof SCREEN_COLORS> = {
  background: '#FFFFFF',
  surface: '#E4E4E7',
  'surface-secondary': 'transparent',
  line: '#D4D4D8',
  'line-strong': '#A1A1AA',
  primary: '#000000',
  secondary: '#27272A',
  muted: '#52525B',
  'brand-text': '#6B21A8',
  'hero-start': 'transparent',
  'hero-end': 'transparent',
};

const mapEntries = <Value, Result>(
  record: Record<string, Value>,
  mapEntry: (name: string, value: Value) => [string, Result],
) => Object.fromEntries(Object.entries(record).map(([name, value]) => mapEntry(name, value)));

const declareColors = (palette: Record<string, string>) =>
  mapEntries(palette, (name, color) => [`--color-${name}`, color]);

/** Colours are custom properties, so that print and `data-tone` can replace them. */
const colorProperties = plugin(({ addBase }) => {
  addBase({
    ':root': declareColors(SCREEN_COLORS),
    ...mapEntries(tones, (name, { solid, text, tint }) => [
      `[data-tone="${name}"]`,
      declareColors({ tone: solid, 'tone-text': text, 'tone-tint': tint }),
    ]),
    '@media print': {
      ':root': declareColors(PRINT_COLORS),
      '[data-tone]': declareColors({ 'tone-text': 'color-mix(in srgb, var(--color-tone), black)' }),
      '[data-tone="neutral"]': declareColors({ tone: 'var(--color-muted)' }),
    },
  });
});

const colorNames = [...Object.keys(SCREEN_COLORS), 'tone', 'tone-text', 'tone-tint'];
const chineseFonts = ['PingFang SC', 'Microsoft YaHei', 'Noto Sans CJK SC', 'sans-serif'];

export default {
  theme: {
    colors: {
      ...Object.fromEntries(colorNames.map((name) => [name, `var(--color-${name})`])),
      scrim: colors.scrim,
    },
    fontFamily: { sans: ['Inter', ...chineseFonts], heading: ['Nunito', ...chineseFonts] },
    fontSize: mapEntries(fontSizes, (name, size) => [
      name,
      [`${size / 16}rem`, size > fontSizes.body ? '1.3' : '1.5'],
    ]),
    borderRadius: mapEntries(radii, (name, radius) => [name, `${radius}px`]),
  },
  plugins: [colorProperties],
} satisfies Config;
