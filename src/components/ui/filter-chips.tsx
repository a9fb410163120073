import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SCREEN_PADDING, type ColorName } from '@/tamagui.config';
import type { Choice } from './segmented-control';
import { BodyText } from './text';
import { Touchable } from './touchable';

type Props<Value> = {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** The fill of a chip that is not selected. */
  chipColor?: ColorName;
};

/** A row of exclusive filters that scrolls from edge to edge. */
export function FilterChips<Value>({ choices, value, onChange, chipColor = 'surface' }: Props<Value>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      accessibilityLabel="絞り込み"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ gap: 4, paddingHorizontal: SCREEN_PADDING }}
    >
      {choices.map((choice) => {
        const isSelected = choice.value === value;
        return (
          <Touchable
            key={choice.label}
            role="radio"
            label={choice.label}
            aria-checked={isSelected}
            onPress={() => onChange(choice.value)}
          >
            <YStack px={10} py={8} rounded="$pill" bg={isSelected ? '$textPrimary' : `$${chipColor}`}>
              <BodyText size="footnote" bold={isSelected} color={isSelected ? '$screenBackground' : '$textSecondary'}>
                {choice.label}
              </BodyText>
            </YStack>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}
