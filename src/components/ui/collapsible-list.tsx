import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement, type ReactNode } from 'react';
import { GroupedList } from './card';
import { GroupedRow } from './grouped-row';

type Props = { collapsedRowCount: number; footer?: ReactNode; children: readonly ReactElement[] };

/** A `GroupedList` that shows its first rows until the user asks for all of them. */
export function CollapsibleList({ collapsedRowCount, footer, children: rows }: Props): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  // The button that expands the list takes one row, so it never hides just one.
  const isCollapsed = !isExpanded && rows.length > collapsedRowCount + 1;
  return (
    <GroupedList>
      {isCollapsed ? rows.slice(0, collapsedRowCount) : rows}
      {isCollapsed && (
        <GroupedRow
          isAction
          icon={ChevronDown}
          title={`すべて表示（${rows.length}件）`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {footer}
    </GroupedList>
  );
}
