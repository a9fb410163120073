import { XStack, YStack } from '@tamagui/stacks';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { CollapsibleList } from '@/components/ui/collapsible-list';
import { GroupedRow } from '@/components/ui/grouped-row';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { BodyText } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useNotebook } from '@/hooks/use-notebook';
import { formatEraYear } from '@/lib/dates/japanese-era';
import { formatVisitDate } from '@/lib/dates/visit-date';
import type { Visit } from '@/lib/notebook/rows';
import { getShrineVisits } from '@/lib/notebook/shrine-visits';
import { openVisitEditor } from './open-visit-editor';

/** Limits the height of the list, so that many visits do not push the sections below it off the screen. */
const COLLAPSED_VISIT_COUNT = 5;

export function VisitList({ shrineId }: { shrineId: string }): ReactElement {
  const visits = useNotebook((notebook) => getShrineVisits(notebook.visits, shrineId));
  return (
    <Section title="参拝日">
      <CollapsibleList
        collapsedRowCount={COLLAPSED_VISIT_COUNT}
        footer={<GroupedRow isAction icon={Plus} title="参拝日を追加" onPress={() => openVisitEditor(shrineId)} />}
      >
        {visits.map((visit) => (
          <VisitRow key={visit.id} visit={visit} />
        ))}
      </CollapsibleList>
    </Section>
  );
}

function VisitRow({ visit: { id, shrineId, date, note } }: { visit: Visit }): ReactElement {
  const dateLabel = formatVisitDate(date);
  const eraYear = date === undefined ? '' : formatEraYear(date);
  return (
    <Touchable
      label={[dateLabel, eraYear, note].filter(Boolean).join('、')}
      onPress={() => openVisitEditor(shrineId, id)}
    >
      <XStack items="center" gap={12} minH={54} px="$cardPadding" py={10}>
        <YStack flex={1}>
          <XStack items="baseline" flexWrap="wrap" columnGap={8}>
            <BodyText bold>{dateLabel}</BodyText>
            <BodyText size="metadata" secondary>
              {eraYear}
            </BodyText>
          </XStack>
          {note !== undefined && (
            <BodyText size="footnote" secondary numberOfLines={3}>
              {note}
            </BodyText>
          )}
        </YStack>
        <Icon icon={ChevronRight} color="unmarked" size={18} />
      </XStack>
    </Touchable>
  );
}
