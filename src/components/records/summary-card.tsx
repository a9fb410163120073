import { XStack, YStack } from '@tamagui/stacks';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';
import { FlagIcon } from '@/components/shrine/flag-icons';
import { CappedText } from '@/components/ui/capped-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { BodyText } from '@/components/ui/text';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useProgress } from '@/hooks/use-notebook';
import { SHRINES } from '@/lib/catalog/catalog';
import { isComplete } from '@/lib/notebook/progress';
import { ProgressRing } from './progress-ring';

export function SummaryCard(): ReactElement {
  const progress = useProgress(SHRINES);
  const isLargeText = useIsLargeText();
  return (
    <Card padded flexDirection={isLargeText ? 'column' : 'row'} items="center" gap={18}>
      <ProgressRing progress={progress} />
      <YStack width="100%" shrink={1} gap={2}>
        <CountRow icon={<FlagIcon flag="seal" size={17} />} label="御朱印" count={progress.seal} />
        <CountRow icon={<FlagIcon flag="wanted" size={17} />} label="行きたい" count={progress.wanted} />
        {isComplete(progress) ? (
          <CountRow icon={<FlagIcon flag="visited" size={17} />} label="参拝済み" count={progress.visited} />
        ) : (
          <CountRow
            icon={<Icon icon={Compass} color="textSecondary" size={17} />}
            label="満願まで"
            count={progress.total - progress.visited}
          />
        )}
      </YStack>
    </Card>
  );
}

function CountRow({ icon, label, count }: { icon: ReactElement; label: string; count: number }): ReactElement {
  return (
    <XStack accessible aria-label={`${label}${count}社`} items="center" gap={8}>
      {icon}
      <BodyText flex={1} size="footnote" secondary>
        {label}
      </BodyText>
      <CappedText fontFamily="$mincho" size="title" fontSize={21} maxFontScale={1.5}>
        {count}
      </CappedText>
    </XStack>
  );
}
