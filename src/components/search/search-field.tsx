import debounce from 'lodash-es/debounce';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { SearchPill } from '@/components/ui/search-pill';
import { Touchable } from '@/components/ui/touchable';
import { usePalette } from '@/hooks/use-palette';
import { TOUCH_TARGET_SIZE } from '@/tamagui.config';

export const SEARCH_DEBOUNCE_MS = 150;

type Props = {
  placeholder: string;
  /** Called `SEARCH_DEBOUNCE_MS` after the last keystroke, and at once when the field is cleared. */
  onQueryChange: (query: string) => void;
  /** The accessibility label. Defaults to `placeholder`. */
  label?: string;
  /** Read on mount only. To replace the text, remount the field with another `key`. */
  defaultQuery?: string;
  autoFocus?: boolean;
};

/** The input is uncontrolled, because writing its value back would interrupt IME composition. */
export function SearchField({ placeholder, onQueryChange, label, defaultQuery = '', autoFocus }: Props): ReactElement {
  const palette = usePalette();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [initialText] = useState(defaultQuery);
  const [text, setText] = useState(defaultQuery);
  const reportQuery = useEffectEvent(onQueryChange);

  useEffect(() => {
    const reportAfterDelay = debounce(() => reportQuery(text), SEARCH_DEBOUNCE_MS);
    reportAfterDelay();
    return () => reportAfterDelay.cancel();
  }, [text]);

  function clearText(): void {
    inputRef.current?.clear();
    inputRef.current?.focus();
    setText('');
    onQueryChange('');
  }

  return (
    <SearchPill>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={label ?? placeholder}
        placeholder={placeholder}
        placeholderTextColor={palette.textSecondary}
        selectionColor={palette.accent}
        defaultValue={initialText}
        autoFocus={autoFocus}
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={setText}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: TOUCH_TARGET_SIZE,
          padding: 0,
          fontSize: 15,
          color: palette.textPrimary,
          outlineWidth: 0,
        }}
      />
      {text !== '' && (
        <Touchable label="入力を消去" style={{ alignItems: 'center' }} onPress={clearText}>
          <Icon icon={X} color="textSecondary" size={18} />
        </Touchable>
      )}
    </SearchPill>
  );
}
