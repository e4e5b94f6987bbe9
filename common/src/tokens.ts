export const colors = {
  background: '#000000',
  /** Opaque surface for sheets, dialogs and toasts, which cover other content. */
  overlay: '#1A1720',
  scrim: 'rgba(0, 0, 0, 0.68)',
  glass: 'rgba(20, 17, 26, 0.82)',
  transparent: 'transparent',
  surface: 'rgba(255, 255, 255, 0.12)',
  surfaceSecondary: 'rgba(255, 255, 255, 0.08)',
  border: 'rgba(255, 255, 255, 0.15)',
  borderStrong: 'rgba(255, 255, 255, 0.4)',
  text: '#FFFFFF',
  textSecondary: 'rgba(255, 255, 255, 0.85)',
  textMuted: 'rgba(255, 255, 255, 0.7)',
  textPlaceholder: 'rgba(255, 255, 255, 0.55)',
  brand: '#A855F7',
  brandAccent: '#EC4899',
  /** The brand colour at a lightness that meets WCAG AA as text on a surface. */
  brandText: '#D8B4FE',
  brandFill: '#1E0F2B',
  brandBorder: 'rgba(168, 85, 247, 0.5)',
  success: '#10B981',
  warning: '#F59E0B',
  danger: '#EF4444',
  info: '#60A5FA',
} as const;

export const brandGradient = [colors.brand, colors.brandAccent] as const;
export const heroGradient = ['rgba(168, 85, 247, 0.34)', 'rgba(236, 72, 153, 0.14)'] as const;

/** Each tone has a colour for shapes, a colour for text, and a tint to put behind that text. */
export const tones = {
  neutral: { solid: colors.textMuted, text: colors.textSecondary, tint: colors.surface },
  brand: { solid: colors.brand, text: colors.brandText, tint: 'rgba(168, 85, 247, 0.22)' },
  success: { solid: colors.success, text: '#6EE7B7', tint: 'rgba(16, 185, 129, 0.18)' },
  warning: { solid: colors.warning, text: '#FCD34D', tint: 'rgba(245, 158, 11, 0.18)' },
  danger: { solid: colors.danger, text: '#FCA5A5', tint: 'rgba(239, 68, 68, 0.18)' },
  info: { solid: colors.info, text: '#93C5FD', tint: 'rgba(96, 165, 250, 0.18)' },
} as const;

export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, screen: 20, xl: 24, section: 28 } as const;

export const radii = { input: 12, card: 16, sheet: 28, pill: 999 } as const;

export const sizes = { touchTarget: 44, input: 52, button: 56 } as const;

export const fontSizes = {
  display: 30,
  title: 24,
  heading: 19,
  body: 16,
  small: 14,
  caption: 12,
} as const;

export const durations = { fast: 150, normal: 300 } as const;
