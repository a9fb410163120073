import { styled, Text } from '@tamagui/core';

export const BodyText = styled(Text, {
  fontFamily: '$body',
  color: '$textPrimary',
  text: 'left',
  variants: {
    size: {
      caption: { fontSize: '$caption', lineHeight: '$caption' },
      metadata: { fontSize: '$metadata', lineHeight: '$metadata' },
      footnote: { fontSize: '$footnote', lineHeight: '$footnote' },
      body: { fontSize: '$body', lineHeight: '$body' },
      rowTitle: { fontSize: '$rowTitle', lineHeight: '$rowTitle' },
      title: { fontSize: '$title', lineHeight: '$title' },
      heading: { fontSize: '$heading', lineHeight: '$heading' },
      display: { fontSize: '$display', lineHeight: '$display' },
    },
    secondary: { true: { color: '$textSecondary' } },
    bold: { true: { fontWeight: '700' } },
  } as const,
  defaultVariants: { size: 'body' },
});

/** For shrine and deity names, titles and large numerals. The font has one weight, so never set `bold`. */
export const MinchoText = styled(BodyText, { fontFamily: '$mincho' });
