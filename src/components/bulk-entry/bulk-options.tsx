import { YStack } from '@tamagui/stacks';
import Stamp from 'lucide-react-native/icons/stamp';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/card';
import { FilterChips } from '@/components/ui/filter-chips';
import type { Choice } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';
import { SCREEN_PADDING } from '@/tamagui.config';

export type ScopeName = 'all' | 'checked' | 'refused';

const SCOPE_CHOICES: Choice<ScopeName>[] = [
  { value: 'all', label: 'すべて' },
  { value: 'checked', label: '選択中' },
  { value: 'refused', label: '日付の誤り' },
];

type Props = {
  scopeName: ScopeName;
  onScopeChange: (scopeName: ScopeName) => void;
  defaultSeal: boolean;
  onDefaultSealChange: (seal: boolean) => void;
};

export function BulkOptions({ scopeName, onScopeChange, defaultSeal, onDefaultSealChange }: Props): ReactElement {
  const choices = SCOPE_CHOICES.filter(({ value }) => value !== 'refused' || scopeName === 'refused');
  return (
    <YStack gap={6} mb={-10}>
      <Card>
        <SwitchRow icon={Stamp} title="御朱印も一緒に記録" value={defaultSeal} onValueChange={onDefaultSealChange} />
      </Card>
      <YStack mx={-SCREEN_PADDING}>
        <FilterChips choices={choices} value={scopeName} onChange={onScopeChange} />
      </YStack>
    </YStack>
  );
}
