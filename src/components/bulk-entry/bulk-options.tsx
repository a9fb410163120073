import { YStack } from '@tamagui/stacks';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { Card } from '@/components/ui/card';
import { FilterChips } from '@/components/ui/filter-chips';
import { GroupedRow } from '@/components/ui/grouped-row';
import type { Choice } from '@/components/ui/segmented-control';
import { usePalette } from '@/hooks/use-palette';
import { SCREEN_PADDING } from '@/tamagui.config';

export type ScopeName = 'all' | 'checked' | 'refused';

const SCOPE_CHOICES: Choice<ScopeName>[] = [
  { value: 'all', label: 'すべて' },
  { value: 'checked', label: '選択中' },
  { value: 'refused', label: '日付の誤り' },
];

const DEFAULT_SEAL_LABEL = '選んだ神社に御朱印も付ける';

type Props = {
  scopeName: ScopeName;
  onScopeChange: (scopeName: ScopeName) => void;
  defaultSeal: boolean;
  onDefaultSealChange: (seal: boolean) => void;
};

export function BulkOptions({ scopeName, onScopeChange, defaultSeal, onDefaultSealChange }: Props): ReactElement {
  const palette = usePalette();
  const choices = SCOPE_CHOICES.filter(({ value }) => value !== 'refused' || scopeName === 'refused');
  const sealSwitch = (
    <Switch
      aria-label={DEFAULT_SEAL_LABEL}
      value={defaultSeal}
      trackColor={{ true: palette.accent }}
      onValueChange={onDefaultSealChange}
    />
  );
  return (
    <YStack gap={6} mb={-10}>
      <Card>
        <GroupedRow icon={Stamp} title={DEFAULT_SEAL_LABEL} accessory={sealSwitch} />
      </Card>
      <YStack mx={-SCREEN_PADDING}>
        <FilterChips choices={choices} value={scopeName} onChange={onScopeChange} />
      </YStack>
    </YStack>
  );
}
