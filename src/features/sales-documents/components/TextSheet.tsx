import { zodResolver } from '@hookform/resolvers/zod';
import type { ComponentProps, ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormSheet, TextField } from '@/components/ui';

import { MAX_NOTE_LENGTH } from '../documentForm';

export const NOTE_FIELD_PROPS = {
  label: 'Note',
  hint: 'Only your team sees notes, never the customer.',
  maxLength: MAX_NOTE_LENGTH,
};

interface TextSheetProps extends Omit<
  ComponentProps<typeof FormSheet>,
  'children' | 'isDirty' | 'onSubmit'
> {
  label: string;
  hint: string;
  maxLength: number;
  autoCapitalize?: 'words';
  initialText?: string;
  /** Makes the text required. */
  emptyTextMessage?: string;
  onSubmit: (trimmedText: string) => void;
}

/** A sheet with one multiline field. */
export function TextSheet(props: TextSheetProps): ReactElement {
  const {
    label,
    hint,
    maxLength,
    autoCapitalize,
    initialText = '',
    emptyTextMessage,
    onSubmit,
    ...sheetProps
  } = props;
  const textSchema = z
    .string()
    .trim()
    .min(emptyTextMessage ? 1 : 0, emptyTextMessage);
  const { control, handleSubmit, formState, setFocus } = useForm({
    defaultValues: { text: initialText },
    resolver: zodResolver(z.object({ text: textSchema })),
  });

  return (
    <FormSheet
      {...sheetProps}
      isDirty={formState.isDirty}
      onShow={() => setFocus('text')}
      onSubmit={handleSubmit(({ text }) => onSubmit(text))}
    >
      <TextField
        multiline
        control={control}
        name="text"
        label={label}
        hint={hint}
        maxLength={maxLength}
        autoCapitalize={autoCapitalize}
      />
    </FormSheet>
  );
}
