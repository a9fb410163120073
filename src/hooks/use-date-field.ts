import { useState } from 'react';
import { formatDateInput, parseDateInput, type DateInputResult } from '@/lib/date-input';
import { getDayWithin, getSelectedDate, type DateSelection } from '@/lib/dates/date-selection';
import { getPrecision } from '@/lib/dates/visit-date';
import { useToday } from './use-today';

export type DateFieldState = DateInputResult & {
  text: string;
  /** False until typing or a picker first changes `text`. */
  isEdited: boolean;
  today: string;
  /** The last accepted date. Refused text leaves it unchanged. */
  selection: DateSelection;
  /**
   * The `key` and `defaultValue` of the uncontrolled text input. They change when a picker replaces the text, and
   * never during typing, because writing the text back would interrupt IME composition.
   */
  input: { key: number; defaultValue: string };
  setTypedText: (text: string) => void;
  setSelection: (selection: DateSelection) => void;
  selectDate: (date: string) => void;
  /** Changes what the pickers show, and leaves `text` as it is. */
  previewSelection: (selection: DateSelection) => void;
};

/** Synchronizes a typed date with its pickers. The text is the value; `initialText` is read on mount only. */
export function useDateField(initialText: string, onChangeText: (text: string) => void): DateFieldState {
  const today = useToday();
  const [text, setText] = useState(initialText);
  const [isEdited, setIsEdited] = useState(false);
  const [input, setInput] = useState({ key: 0, defaultValue: initialText });
  const [selection, storeSelection] = useState(() => createSelection(parseDateInput(initialText, today).date, today));

  function updateText(nextText: string): void {
    setText(nextText);
    setIsEdited(true);
    onChangeText(nextText);
  }

  function setTypedText(typedText: string): void {
    const { date, refusal } = parseDateInput(typedText, today);
    if (!refusal) storeSelection(createSelection(date, selection.day));
    updateText(typedText);
  }

  function setSelection(nextSelection: DateSelection): void {
    const nextText = formatDateInput(getSelectedDate(nextSelection));
    storeSelection(nextSelection);
    setInput({ key: input.key + 1, defaultValue: nextText });
    updateText(nextText);
  }

  const selectDate = (date: string): void => setSelection(createSelection(date, selection.day));

  return {
    ...parseDateInput(text, today),
    text,
    isEdited,
    today,
    selection,
    input,
    setTypedText,
    setSelection,
    selectDate,
    previewSelection: storeSelection,
  };
}

function createSelection(date: string | undefined, preferredDay: string): DateSelection {
  return { precision: getPrecision(date), day: getDayWithin(date, preferredDay) };
}
