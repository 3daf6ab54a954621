import { LIMITS, productionSchema, type Production, type Shot } from '@pegbar/model';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSession } from '@/features/sign-in/session';
import { DayInput } from '@/platform/day-input';
import { Avatar } from '@/ui/avatar';
import { errorMessage } from '@/ui/error-message';
import { Field, SelectField } from '@/ui/select-field';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { colors, space } from '@/ui/tokens';
import { changeShot } from './change-shot';
import { peopleChoices, useTeam } from './film-team';

type ShotForm = ReturnType<typeof useShotForm>;

/** Sends only the fields that were set, so that it undoes nothing that someone else has changed meanwhile. */
export function useShotForm(shot: Shot, start: Partial<Production> = {}) {
  const session = useSession();
  const [patch, setPatch] = useState(start);
  const saving = useMutation({
    mutationFn: async () => await changeShot(session, shot, productionSchema.partial().parse(patch)),
  });
  return {
    values: { ...shot, ...patch },
    isUntouched: patch === start || Object.keys(patch).length === 0,
    saving,
    set: (fields: Partial<Production>) => setPatch((before) => ({ ...before, ...fields })),
  };
}

export function AssignmentFields({ form: { values, set } }: { form: ShotForm }) {
  const team = useTeam(values.filmId);
  const assignee = team.find(({ userId }) => userId === values.assigneeId);
  return (
    <>
      <SelectField
        label="Assignee"
        value={values.assigneeId}
        choices={[{ value: null, label: 'Unassigned' }, ...peopleChoices(team)]}
        leading={assignee && <Avatar userId={assignee.userId} name={assignee.displayName} />}
        onChange={(assigneeId) => set({ assigneeId })}
      />
      <Field label="Due date">
        <DayInput label="Due date" day={values.dueDate} onChange={(dueDate) => set({ dueDate })} />
      </Field>
      <TextField
        label="Brief"
        multiline
        submitBehavior="newline"
        enterKeyHint="enter"
        placeholder="What happens in the shot, and what to watch for"
        value={values.brief}
        onChangeText={(brief) => set({ brief })}
        error={
          values.brief.trim().length > LIMITS.briefCharacters
            ? `Use at most ${LIMITS.briefCharacters} characters.`
            : undefined
        }
        style={styles.brief}
      />
    </>
  );
}

export function FormError({ form: { saving } }: { form: ShotForm }) {
  if (!saving.error) return null;
  return (
    <Text role="alert" size="small" color={colors.danger}>
      {errorMessage(saving.error)}
    </Text>
  );
}

const styles = StyleSheet.create({
  brief: { minHeight: 96, paddingVertical: space.md, verticalAlign: 'top' },
});
