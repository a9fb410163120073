import { object, string, type ObjectSchema } from 'yup';
import { parseDateInput } from '@/lib/date-input';
import { countNoteLength, NOTE_LENGTH_LIMIT } from './note';

export type VisitFormValues = { dateText: string; note: string };

export function createVisitFormSchema(today: string): ObjectSchema<VisitFormValues> {
  return object({
    dateText: string()
      .defined()
      .test('date', (text, context) => {
        const { refusal } = parseDateInput(text, today);
        return refusal ? context.createError({ message: refusal.message }) : true;
      }),
    note: string()
      .defined()
      .test(
        'length',
        `メモは${NOTE_LENGTH_LIMIT}文字以内にしてください。`,
        (note) => countNoteLength(note) <= NOTE_LENGTH_LIMIT,
      ),
  });
}
