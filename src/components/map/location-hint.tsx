import { View } from '@tamagui/core';
import { XStack } from '@tamagui/stacks';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ReactElement } from 'react';
import { StatusBanner } from '@/components/ui/status-banner';
import { TextButton } from '@/components/ui/text-button';
import { useServices } from '@/hooks/use-app-context';
import type { LocationFailure } from '@/hooks/use-current-position';
import { FLOATING_SHADOW } from '@/tamagui.config';

const HINTS: Record<LocationFailure, { title: string; message: string }> = {
  denied: { title: '位置情報が許可されていません', message: '端末の設定で許可してください。' },
  servicesOff: { title: '位置情報サービスがオフです', message: '端末の設定でオンにしてください。' },
  noFix: { title: '現在地を取得できません', message: '空の見える場所でお試しください。' },
};

type Props = { failure: LocationFailure; onRetry: () => void; onDismiss: () => void };

export function LocationHint({ failure, onRetry, onDismiss }: Props): ReactElement {
  const { links, location } = useServices();
  const openSettings = {
    denied: () => links.openSystemSettings(),
    servicesOff: location.openDeviceSettings,
    noFix: null,
  }[failure];

  return (
    <View rounded="$card" boxShadow={FLOATING_SHADOW}>
      <StatusBanner {...HINTS[failure]} tone="caution" icon={LocateOff}>
        <XStack justify="flex-end" flexWrap="wrap" columnGap={24} mb={-12} pr={4}>
          <TextButton variant="plain" label="閉じる" onPress={onDismiss} />
          {openSettings ? (
            <TextButton variant="plain" label="設定を開く" onPress={() => void openSettings()} />
          ) : (
            <TextButton variant="plain" label="もう一度試す" onPress={onRetry} />
          )}
        </XStack>
      </StatusBanner>
    </View>
  );
}
