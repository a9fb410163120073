import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { BodyText } from './text';
import { Touchable } from './touchable';

export type Choice<Value> = { value: Value; label: string };

type Props<Value> = {
  label: string;
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value>({ label, choices, value, onChange }: Props<Value>): ReactElement {
  return (
    <XStack role="tablist" aria-label={label} px={4} rounded="$pill" bg="$divider">
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="tab"
            label={choice.label}
            aria-selected={isSelected}
            style={{ flex: 1, paddingVertical: 4 }}
            onPress={() => onChange(choice.value)}
          >
            <YStack grow={1} justify="center" rounded="$pill" bg={isSelected ? '$surface' : undefined}>
              <BodyText size="footnote" text="center" bold={isSelected} secondary={!isSelected}>
                {choice.label}
              </BodyText>
            </YStack>
          </Touchable>
        );
      })}
    </XStack>
  );
}
