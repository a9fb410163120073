import { XStack, YStack } from '@tamagui/stacks';
import Info from 'lucide-react-native/icons/info';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { StatusBanner } from '@/components/ui/status-banner';
import { BodyText } from '@/components/ui/text';
import { useColorSchemeName, usePalette } from '@/hooks/use-palette';
import { useSyncState } from '@/hooks/use-sync-state';
import type { Identity } from '@/services/backup/identity';
import type { SignInFailure } from '@/store/sync/account-actions';
import { describeSignInFailure } from './failure-messages';

export function SignInControl({ identity: { SignInButton } }: { identity: Identity }): ReactElement {
  const signIn = useSyncState((state) => state.signIn);
  const colorScheme = useColorSchemeName();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [failure, setFailure] = useState<SignInFailure>();

  async function startSignIn(): Promise<void> {
    setFailure(undefined);
    setIsSigningIn(true);
    setFailure(await signIn());
    setIsSigningIn(false);
  }

  return (
    <YStack gap={12}>
      {isSigningIn ? <SignInProgress /> : <SignInButton colorScheme={colorScheme} onPress={() => void startSignIn()} />}
      {failure?.cause === 'cancelled' && <StatusBanner tone="neutral" icon={Info} title="サインインを中止しました" />}
      {failure && failure.cause !== 'cancelled' && (
        <StatusBanner title="サインインできません" message={describeSignInFailure(failure)} />
      )}
    </YStack>
  );
}

function SignInProgress(): ReactElement {
  return (
    <XStack items="center" justify="center" gap={10} minH={50} rounded="$pill" bg="$screenBackground">
      <ActivityIndicator aria-hidden color={usePalette().textSecondary} />
      <BodyText bold secondary>
        サインインしています
      </BodyText>
    </XStack>
  );
}
