import type { ColorName } from '@/tamagui.config';

export type Tone = 'neutral' | 'accent' | 'positive' | 'caution';

/** Each pair has a contrast ratio of at least 4.5 in both themes. */
export const TONE_COLORS: Record<Tone, { fill: ColorName; text: ColorName }> = {
  neutral: { fill: 'divider', text: 'textSecondary' },
  accent: { fill: 'accentTint', text: 'accent' },
  positive: { fill: 'visitedTint', text: 'visited' },
  caution: { fill: 'wantedTint', text: 'wantedText' },
};
