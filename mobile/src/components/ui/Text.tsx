import { colors, fontSizes, tones, type Tone } from '@spotlit/common/tokens';
import { Children, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { fontFamilies } from './fonts';

export type TextColor = 'primary' | 'secondary' | 'muted' | Tone;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  color?: TextColor;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, for columns and timers. */
  tabular?: boolean;
}

const MAX_FONT_SCALE = 1.5;
const CHINESE_CHARACTER = /[\u3400-\u9fff]/;

export function getTextColor(color: TextColor): string {
  if (color === 'primary') return colors.text;
  if (color === 'secondary') return colors.textSecondary;
  if (color === 'muted') return colors.textMuted;
  return tones[color].text;
}

function containsChinese(children: ReactNode): boolean {
  return Children.toArray(children).some(
    (child) => typeof child === 'string' && CHINESE_CHARACTER.test(child),
  );
}

export function Text({
  variant = 'body',
  color = 'primary',
  align,
  tabular,
  style,
  ...props
}: TextProps): ReactElement {
  const { fontFamily, ...metrics } = variants[variant];
  // The bundled fonts have no Chinese glyphs, and the system's fallback for them is never bold.
  const needsSystemBold = fontFamily !== fontFamilies.body && containsChinese(props.children);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      // Both keep a last line from holding a single word or character.
      lineBreakStrategyIOS="standard"
      textBreakStrategy={align === 'center' ? 'balanced' : 'highQuality'}
      {...props}
      style={[
        metrics,
        needsSystemBold ? styles.systemBold : { fontFamily },
        { color: getTextColor(color), textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const variants = {
  display: { fontFamily: fontFamilies.display, fontSize: fontSizes.display, lineHeight: 38 },
  title: { fontFamily: fontFamilies.display, fontSize: fontSizes.title, lineHeight: 32 },
  heading: { fontFamily: fontFamilies.heading, fontSize: fontSizes.heading, lineHeight: 26 },
  button: { fontFamily: fontFamilies.heading, fontSize: fontSizes.body, lineHeight: 22 },
  body: { fontFamily: fontFamilies.body, fontSize: fontSizes.body, lineHeight: 24 },
  bodyStrong: { fontFamily: fontFamilies.bodyStrong, fontSize: fontSizes.body, lineHeight: 22 },
  small: { fontFamily: fontFamilies.body, fontSize: fontSizes.small, lineHeight: 20 },
  label: { fontFamily: fontFamilies.bodyStrong, fontSize: fontSizes.small, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.body, fontSize: fontSizes.caption, lineHeight: 16 },
  captionStrong: {
    fontFamily: fontFamilies.bodyStrong,
    fontSize: fontSizes.caption,
    lineHeight: 16,
  },
};

const styles = StyleSheet.create({
  systemBold: { fontWeight: '700' },
  tabular: { fontVariant: ['tabular-nums'] },
});
