import { yupResolver } from '@hookform/resolvers/yup';
import { YStack } from '@tamagui/stacks';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { useForm, useFormState, type FieldErrors } from 'react-hook-form';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { FormLayout } from '@/components/ui/form-layout';
import { StatusBanner } from '@/components/ui/status-banner';
import { TextButton } from '@/components/ui/text-button';
import { showToast } from '@/components/ui/toast';
import { useServices } from '@/hooks/use-app-context';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useNotebook } from '@/hooks/use-notebook';
import { useSaveChanges } from '@/hooks/use-save-changes';
import { useToday } from '@/hooks/use-today';
import type { Shrine } from '@/lib/catalog/catalog-types';
import { formatDateInput, parseDateInput } from '@/lib/date-input';
import type { Visit } from '@/lib/notebook/rows';
import { getShrineVisits } from '@/lib/notebook/shrine-visits';
import { buildVisit, deleteVisit, saveVisit } from '@/lib/notebook/visit-edits';
import { createVisitFormSchema, type VisitFormValues } from '@/lib/notebook/visit-form';
import { SCREEN_PADDING } from '@/tamagui.config';
import { EditedShrineLink } from './edited-shrine-link';
import { VisitDateField } from './visit-date-field';
import { VisitEditorHeader } from './visit-editor-header';
import { VisitNoteField } from './visit-note-field';

function restoreVisit(visit: Visit, saveChanges: ReturnType<typeof useSaveChanges>): void {
  const errorMessage = saveChanges((notebook, nowMs) => ({ visits: [buildVisit(notebook, visit, nowMs)] }));
  if (errorMessage !== undefined)
    showToast(errorMessage, { label: 'もう一度試す', onPress: () => restoreVisit(visit, saveChanges) });
}

type Props = { shrine: Shrine; visit?: Visit; startsUndated: boolean };

/** Without `visit` it adds a visit, which starts dated today unless `startsUndated` is true. */
export function VisitEditor({ shrine, visit, startsUndated }: Props): ReactElement {
  const { createUuid } = useServices();
  const saveChanges = useSaveChanges();
  const today = useToday();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const [isNoteFocused, setIsNoteFocused] = useState(false);
  const [lastErrorMessage, setLastErrorMessage] = useState<string>();
  const otherVisits = useNotebook(({ visits }) =>
    getShrineVisits(visits, shrine.id).filter(({ id }) => id !== visit?.id),
  );
  const newVisitDate = startsUndated ? undefined : today;
  const { control, handleSubmit } = useForm<VisitFormValues>({
    defaultValues: { dateText: formatDateInput(visit ? visit.date : newVisitDate), note: visit?.note ?? '' },
    resolver: yupResolver(createVisitFormSchema(today)),
  });
  const { isDirty } = useFormState({ control });
  const { isClosing, closeScreen } = useDiscardGuard(isDirty, '変更した日付やメモは保存されません。');

  /** Reports whether the write succeeded. A failed write keeps the editor open. */
  function saveAndClose(buildChanges: Parameters<typeof saveChanges>[0]): boolean {
    const errorMessage = saveChanges(buildChanges);
    setLastErrorMessage(errorMessage);
    if (errorMessage === undefined) closeScreen();
    return errorMessage === undefined;
  }

  function saveForm({ dateText, note }: VisitFormValues): void {
    const { date } = parseDateInput(dateText, today);
    const input = { id: visit?.id ?? createUuid(), shrineId: shrine.id, date, note };
    saveAndClose((notebook, nowMs) => saveVisit(notebook, input, nowMs));
  }

  function scrollToError(errors: FieldErrors<VisitFormValues>): void {
    if (errors.dateText) scrollViewRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });
    else scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced });
  }

  function deleteWithUndo(deletedVisit: Visit): void {
    if (!saveAndClose((notebook, nowMs) => deleteVisit(notebook, deletedVisit.id, nowMs))) return;
    showToast('参拝日を削除しました', { label: '元に戻す', onPress: () => restoreVisit(deletedVisit, saveChanges) });
  }

  return (
    <FormLayout
      footer={
        <>
          {lastErrorMessage !== undefined && <StatusBanner title={lastErrorMessage} />}
          <TextButton label="保存" disabled={isClosing} onPress={() => void handleSubmit(saveForm, scrollToError)()} />
        </>
      }
    >
      <VisitEditorHeader />
      <ScrollView
        ref={scrollViewRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: 12, paddingHorizontal: SCREEN_PADDING, paddingVertical: 6 }}
        // The keyboard shrinks this view, which would leave the note below its bottom edge.
        onLayout={() => isNoteFocused && scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced })}
      >
        <EditedShrineLink shrine={shrine} disabled={isClosing} />
        <VisitDateField
          control={control}
          storedDates={isClosing ? [] : otherVisits.flatMap(({ date }) => date ?? [])}
        />
        <YStack pt={4}>
          <VisitNoteField control={control} onFocusChange={setIsNoteFocused} />
        </YStack>
        {visit && (
          <TextButton
            variant="plain"
            icon={Trash}
            label="この参拝日を削除"
            disabled={isClosing}
            onPress={() => deleteWithUndo(visit)}
          />
        )}
      </ScrollView>
    </FormLayout>
  );
}
