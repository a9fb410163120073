import { XStack, YStack } from '@tamagui/stacks';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/icon';
import { BodyText, MinchoText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';

export type PeriodCell = { date: string; title: string; caption?: string; disabled: boolean };
type PageButtonProps = { label: string; disabled: boolean; onPress: () => void };

type Props = {
  title: string;
  subtitle?: string;
  previousButton: PageButtonProps;
  nextButton: PageButtonProps;
  cells: PeriodCell[];
  value: string;
  onChange: (date: string) => void;
};

/** One page of months or years, four to a row. */
export function PeriodGrid(props: Props): ReactElement {
  const { title, subtitle, previousButton, nextButton, cells, value, onChange } = props;
  return (
    <YStack gap={8}>
      <XStack items="center" gap={4} px={3}>
        <PageButton icon={ChevronLeft} {...previousButton} />
        <YStack flex={1} items="center">
          <MinchoText size="title" text="center">
            {title}
          </MinchoText>
          {subtitle ? (
            <BodyText size="footnote" secondary text="center">
              {subtitle}
            </BodyText>
          ) : null}
        </YStack>
        <PageButton icon={ChevronRight} {...nextButton} />
      </XStack>
      <XStack role="radiogroup" aria-label={title} flexWrap="wrap">
        {cells.map((cell) => (
          <GridCell key={cell.date} {...cell} isSelected={cell.date === value} onPress={() => onChange(cell.date)} />
        ))}
      </XStack>
    </YStack>
  );
}

function PageButton({ icon, ...props }: PageButtonProps & { icon: LucideIcon }): ReactElement {
  return (
    <Touchable {...props}>
      <YStack width={44} height={44} items="center" justify="center" rounded="$pill" bg="$screenBackground">
        <Icon icon={icon} />
      </YStack>
    </Touchable>
  );
}

function GridCell(props: PeriodCell & { isSelected: boolean; onPress: () => void }): ReactElement {
  const { title, caption, disabled, isSelected, onPress } = props;
  return (
    <Touchable
      role="radio"
      label={caption ? `${title}、${caption}` : title}
      aria-checked={isSelected}
      disabled={disabled}
      style={{ width: '25%', padding: 3 }}
      onPress={onPress}
    >
      <YStack
        grow={1}
        minH={44}
        py={4}
        justify="center"
        rounded="$cell"
        bg={isSelected ? '$accent' : '$screenBackground'}
      >
        <BodyText text="center" bold={isSelected} color={isSelected ? '$onFilled' : '$textPrimary'}>
          {title}
        </BodyText>
        {caption ? (
          <BodyText size="caption" text="center" color={isSelected ? '$onFilled' : '$textSecondary'}>
            {caption}
          </BodyText>
        ) : null}
      </YStack>
    </Touchable>
  );
}
