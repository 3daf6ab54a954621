import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import type { ZodType } from 'zod';
import { Button } from './button';
import { Dialog } from './dialog';
import { errorMessage } from './error-message';
import { TextField } from './text-field';

interface PromptDialogProps<Value> extends Pick<TextInputProps, 'inputMode' | 'placeholder'> {
  title: string;
  label: string;
  submitLabel: string;
  initialText?: string;
  /** Turns the text into a value, or gives the message shown beside the field. */
  schema: ZodType<Value>;
  /** If it throws, the dialog stays open with the text and the reason. */
  onSubmit: (value: Value) => unknown;
  onClose: () => void;
  /** Other choices, below the field. */
  children?: ReactNode;
}

export function PromptDialog<Value>(props: PromptDialogProps<Value>) {
  const { title, submitLabel, initialText = '', schema, onSubmit, onClose, children, ...field } = props;
  const [text, setText] = useState(initialText);
  const saving = useMutation({ mutationFn: async () => await onSubmit(schema.parse(text)) });
  const submit = () => {
    if (!saving.isPending) saving.mutate(undefined, { onSuccess: () => onClose() });
  };
  return (
    <Dialog
      title={title}
      onClose={onClose}
      closesFromOutside={text === initialText}
      actions={
        <>
          <Button label="Cancel" onPress={onClose} />
          <Button label={submitLabel} kind="primary" busy={saving.isPending} onPress={submit} />
        </>
      }
    >
      <TextField
        {...field}
        autoFocus
        selectTextOnFocus
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          if (saving.isError) saving.reset();
        }}
        onSubmit={submit}
        error={saving.error ? errorMessage(saving.error) : undefined}
      />
      {children}
    </Dialog>
  );
}
