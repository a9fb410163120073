import debounce from 'lodash-es/debounce';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { SearchPill } from '@/components/ui/search-pill';
import { TextField } from '@/components/ui/text-field';
import { Touchable } from '@/components/ui/touchable';

export const SEARCH_DEBOUNCE_MS = 150;

type Props = {
  placeholder: string;
  /** Called `SEARCH_DEBOUNCE_MS` after the last keystroke, and at once on clear or submit. */
  onQueryChange: (query: string) => void;
  /** The accessibility label. Defaults to `placeholder`. */
  label?: string;
  /** Change it only together with `key`, which remounts the field. */
  defaultQuery?: string;
  autoFocus?: boolean;
};

/** The input is uncontrolled, because writing its value back would interrupt IME composition. */
export function SearchField({ placeholder, onQueryChange, label, defaultQuery = '', autoFocus }: Props): ReactElement {
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [hasText, setHasText] = useState(defaultQuery !== '');
  const [scheduleCall] = useState(() => debounce((callback: () => void) => callback(), SEARCH_DEBOUNCE_MS));

  useEffect(() => () => scheduleCall.cancel(), [scheduleCall]);

  function handleTextChange(text: string): void {
    setHasText(text !== '');
    scheduleCall(() => onQueryChange(text));
  }

  function clearText(): void {
    inputRef.current?.clear();
    inputRef.current?.focus();
    handleTextChange('');
    scheduleCall.flush();
  }

  return (
    <SearchPill>
      <TextField
        ref={inputRef}
        role="searchbox"
        aria-label={label ?? placeholder}
        placeholder={placeholder}
        defaultValue={defaultQuery}
        autoFocus={autoFocus}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={handleTextChange}
        onSubmitEditing={() => scheduleCall.flush()}
        style={{ flex: 1, minWidth: 0 }}
      />
      {hasText && (
        <Touchable label="入力を消去" style={{ alignItems: 'center' }} onPress={clearText}>
          <Icon icon={X} color="textSecondary" size={18} />
        </Touchable>
      )}
    </SearchPill>
  );
}
