import type { CourseCover } from '../api/generated';
import { COVER_MOTIFS } from './coverMotifs';

export const COVER_ASPECT_RATIO = 320 / 180;

export const COVER_PALETTES = {
  violet: { from: '#5B21B6', to: '#C026D3', light: '#FAF5FF', accent: '#FCD34D', dark: '#2E1065' },
  ocean: { from: '#1E3A8A', to: '#0EA5E9', light: '#F0F9FF', accent: '#FDBA74', dark: '#172554' },
  sunset: { from: '#BE185D', to: '#F97316', light: '#FFF7ED', accent: '#FDE047', dark: '#500724' },
  forest: { from: '#064E3B', to: '#16A34A', light: '#F0FDF4', accent: '#BEF264', dark: '#052E16' },
  rose: { from: '#881337', to: '#F43F5E', light: '#FFF1F2', accent: '#FDA4AF', dark: '#4C0519' },
  amber: { from: '#9A3412', to: '#F59E0B', light: '#FFFBEB', accent: '#5EEAD4', dark: '#431407' },
  indigo: { from: '#312E81', to: '#6366F1', light: '#EEF2FF', accent: '#F9A8D4', dark: '#1E1B4B' },
  teal: { from: '#134E4A', to: '#14B8A6', light: '#F0FDFA', accent: '#FDE68A', dark: '#042F2E' },
  slate: { from: '#1E293B', to: '#5B7394', light: '#F8FAFC', accent: '#67E8F9', dark: '#0F172A' },
} satisfies Record<CourseCover['palette'], object>;

/** Translucent layers that get lighter where they overlap. */
const BACKDROP_PATHS: Record<CourseCover['backdrop'], string[]> = {
  rings: [76, 112, 150].map((radius) => `M${160 - radius} 90a${radius} ${radius} 0 1 1 0 .1z`),
  beam: ['M128 0h64l98 180H30z', 'M146 0h28l58 180H88z', 'M50 180a110 26 0 0 1 220 0z'],
  dots: [
    'M-40 160a84 84 0 1 1 0 .1z',
    'M196 14a78 78 0 1 1 0 .1z',
    Array.from({ length: 12 }, (_, index) => {
      const [x, y] = [20 + (index % 4) * 16, 20 + Math.floor(index / 4) * 16];
      return `M${x} ${y}a3 3 0 1 1 0 .1zM${x + 226} ${y + 108}a3 3 0 1 1 0 .1z`;
    }).join(''),
  ],
  hills: [
    'M0 104q70-50 160 0t160-24v100H0z',
    'M0 150q90-44 180-8t140-12v50H0z',
    'M252 38a18 18 0 1 1 0 .1z',
  ],
  steps: ['M20 180 200 0h120v180z', 'M110 180 290 0h30v180z', 'M200 180 320 60v120z'],
};

/**
 * Returns an SVG document that fills any box; the motif also survives a square crop.
 * `gradientId` must be unique on the page.
 */
export function buildCoverSvg(
  { motif, palette, backdrop }: CourseCover,
  gradientId: string,
): string {
  const colors = COVER_PALETTES[palette];
  const shadowColors = { light: colors.dark, accent: colors.dark, dark: colors.dark };
  return [
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 320 180" preserveAspectRatio="xMidYMid slice">',
    `<defs><linearGradient id="${gradientId}" x1="0" y1="0" x2="1" y2="1">`,
    `<stop offset="0" stop-color="${colors.from}"/><stop offset="1" stop-color="${colors.to}"/>`,
    `</linearGradient></defs><rect width="320" height="180" fill="url(#${gradientId})"/>`,
    ...BACKDROP_PATHS[backdrop].map(
      (path) => `<path d="${path}" fill="${colors.light}" opacity="0.1"/>`,
    ),
    `<g transform="translate(112 42) scale(1.04)" opacity="0.28">${COVER_MOTIFS[motif](shadowColors).join('')}</g>`,
    `<g transform="translate(108 37) scale(1.04)">${COVER_MOTIFS[motif](colors).join('')}</g>`,
    '</svg>',
  ].join('');
}
