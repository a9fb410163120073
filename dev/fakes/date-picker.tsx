import { XStack, YStack } from '@tamagui/stacks';
import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { Icon } from '@/components/ui/icon';
import { BodyText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { WEEKDAYS } from '@/lib/dates/date-reading';
import { formatDate } from '@/lib/dates/visit-date';
import type { DatePickerProps } from '@/services/date-picker';

const COLUMN_WIDTH = `${100 / WEEKDAYS.length}%` as const;

/** Imitates the inline calendar of iOS, which runs neither in a browser nor in Jest. */
export function FakeDatePicker(props: DatePickerProps): ReactElement {
  return <MonthCalendar key={props.value} {...props} />;
}

function MonthCalendar({ value, minimumDate, maximumDate, onChange }: DatePickerProps): ReactElement {
  const [firstDay, setFirstDay] = useState(dayjs(value).startOf('month'));
  const dates = Array.from({ length: firstDay.daysInMonth() }, (_, index) =>
    firstDay.add(index, 'day').format('YYYY-MM-DD'),
  );
  const monthButtons = [
    { label: '前の月', icon: ChevronLeft, step: -1, disabled: dates.includes(minimumDate) },
    { label: '次の月', icon: ChevronRight, step: 1, disabled: dates.includes(maximumDate) },
  ];
  return (
    <YStack>
      <XStack items="center" pl={10}>
        <BodyText flex={1} size="rowTitle" bold>
          {firstDay.format('YYYY年M月')}
        </BodyText>
        {monthButtons.map(({ icon, step, ...button }) => (
          <Touchable
            key={step}
            {...button}
            style={{ alignItems: 'center' }}
            onPress={() => setFirstDay(firstDay.add(step, 'month'))}
          >
            <Icon icon={icon} color="accent" size={24} />
          </Touchable>
        ))}
      </XStack>
      <XStack flexWrap="wrap">
        {[...WEEKDAYS].map((weekday) => (
          <BodyText key={weekday} width={COLUMN_WIDTH} size="footnote" secondary text="center">
            {weekday}
          </BodyText>
        ))}
        <YStack width={`${(100 * firstDay.day()) / WEEKDAYS.length}%`} />
        {dates.map((date, index) => (
          <Touchable
            key={date}
            label={formatDate(date)}
            disabled={date < minimumDate || date > maximumDate}
            style={{ width: COLUMN_WIDTH, minWidth: 0, alignItems: 'center' }}
            onPress={() => onChange(date)}
          >
            <YStack width={36} height={36} justify="center" rounded="$pill" bg={date === value ? '$accent' : undefined}>
              <BodyText size="rowTitle" text="center" color={date === value ? '$onFilled' : '$textPrimary'}>
                {index + 1}
              </BodyText>
            </YStack>
          </Touchable>
        ))}
      </XStack>
    </YStack>
  );
}
