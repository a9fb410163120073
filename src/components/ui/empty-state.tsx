import { YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { CappedText } from './capped-text';
import { Icon } from './icon';
import { BodyText } from './text';

const SHORT_SCREEN_HEIGHT = 700;

type Props = {
  title: string;
  message?: string;
  icon?: LucideIcon;
  /** Drawn instead of `icon`. A short screen leaves it out, so that the buttons stay in view. */
  illustration?: ReactNode;
  /** The action buttons. */
  children?: ReactNode;
};

export function EmptyState({ title, message, icon, illustration, children }: Props): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const isShortScreen = height < SHORT_SCREEN_HEIGHT;
  return (
    <YStack items="center" gap={12} py={isShortScreen ? 24 : 40}>
      {!isShortScreen && illustration}
      {icon && (
        <YStack width={72} height={72} items="center" justify="center" rounded="$pill" bg="$divider">
          <Icon icon={icon} color="textSecondary" size={32} strokeWidth={1.75} />
        </YStack>
      )}
      <CappedText fontFamily="$mincho" role="heading" size="title" fontSize={20} text="center" maxFontScale={1.5}>
        {title}
      </CappedText>
      {message !== undefined && (
        <BodyText size="footnote" lineHeight={21} secondary text="center">
          {message}
        </BodyText>
      )}
      <YStack width="100%" maxW={300 * fontScale} gap={12} pt={8}>
        {children}
      </YStack>
    </YStack>
  );
}
