import { XStack, YStack } from '@tamagui/stacks';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { BodyText } from '@/components/ui/text';
import { TONE_COLORS } from '@/components/ui/tone';
import { Touchable } from '@/components/ui/touchable';
import { useServices } from '@/hooks/use-app-context';
import { useSyncState } from '@/hooks/use-sync-state';
import { CONTROL_SIZE } from '@/tamagui.config';
import { AccountConflictChoice } from './account-conflict-choice';
import { SignInControl } from './sign-in-control';
import { useStatusAppearance } from './use-status-appearance';

type Props = { onPress?: () => void; children?: ReactNode };

/** The sync status, with the controls that the status `noAccount` needs. `children` are rendered last. */
export function SyncStatusCard({ onPress, children }: Props): ReactElement {
  const { backup } = useServices();
  const isSignedOut = useSyncState((state) => state.status === 'noAccount' && !state.hasAccountConflict);
  const hasAccountConflict = useSyncState((state) => state.hasAccountConflict);
  const { icon, tone, title, details, message } = useStatusAppearance();

  const summary = (
    <YStack gap={10} p="$cardPadding">
      <XStack items="center" gap={12}>
        <YStack
          width={CONTROL_SIZE}
          height={CONTROL_SIZE}
          items="center"
          justify="center"
          rounded="$pill"
          bg={`$${TONE_COLORS[tone].fill}`}
        >
          <Icon icon={icon} color={TONE_COLORS[tone].text} size={22} />
        </YStack>
        <YStack flex={1}>
          <BodyText bold>{title}</BodyText>
          {details.map((detail) => (
            <BodyText key={detail} size="footnote" secondary>
              {detail}
            </BodyText>
          ))}
        </YStack>
        {onPress && <Icon icon={ChevronRight} color="unmarked" size={18} />}
      </XStack>
      {message !== undefined && <BodyText size="footnote">{message}</BodyText>}
    </YStack>
  );

  return (
    <Card>
      {onPress ? (
        <Touchable label={[title, ...details, message].filter(Boolean).join('、')} onPress={onPress}>
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      {backup && isSignedOut && (
        <YStack px="$cardPadding" pb="$cardPadding">
          <SignInControl identity={backup.identity} />
        </YStack>
      )}
      {hasAccountConflict && <AccountConflictChoice />}
      {children}
    </Card>
  );
}
