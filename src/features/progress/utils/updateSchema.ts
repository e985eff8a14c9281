import { z } from 'zod/v3';

import { createIssue, requireNumber } from '@/components/form/useZodForm';
import { mediaAttachmentSchema } from '@/offline';

export const MIN_DECREASE_NOTE_LENGTH = 20;
export const MAX_NOTE_LENGTH = 2000;

export type DatedValue = { date: string; actual_pct: number };

/** Returns the entry that an update on `date` follows. `history` is in the order of recording. */
function findPreviousEntry(history: DatedValue[], date: string): DatedValue | undefined {
  let previous: DatedValue | undefined;
  for (const entry of history) {
    if (entry.date <= date && (!previous || entry.date >= previous.date)) previous = entry;
  }
  return previous;
}

export function findPreviousPct(history: DatedValue[], date: string): number {
  return findPreviousEntry(history, date)?.actual_pct ?? 0;
}

function isRepeatedCompletion(history: DatedValue[], { actual_pct, date }: DatedValue): boolean {
  const previous = findPreviousEntry(history, date);
  return actual_pct === 100 && previous?.actual_pct === 100 && previous.date < date;
}

/** Counts code points, as the server does, so an emoji is one character. */
export function countNoteCharacters(note: string): number {
  return [...note.trim()].length;
}

/** Repeats the server's rules, since offline its answer may come days after the visit. */
export function createUpdateSchema(history: DatedValue[], today: string) {
  return z
    .object({
      actual_pct: requireNumber(z.number().min(0).max(100)),
      note: z.string().trim().max(MAX_NOTE_LENGTH),
      date: z
        .string()
        .date()
        .refine((date) => date <= today, createIssue('date_in_future')),
      attachments: z.array(mediaAttachmentSchema),
    })
    .refine(
      ({ actual_pct, note, date }) =>
        !(actual_pct < findPreviousPct(history, date)) ||
        countNoteCharacters(note) >= MIN_DECREASE_NOTE_LENGTH,
      createIssue('decrease_needs_note', { path: ['note'], limit: MIN_DECREASE_NOTE_LENGTH }),
    )
    .refine(
      (values) => !isRepeatedCompletion(history, values),
      createIssue('already_completed', { path: ['actual_pct'] }),
    );
}

export type UpdateFormOutput = z.output<ReturnType<typeof createUpdateSchema>>;
