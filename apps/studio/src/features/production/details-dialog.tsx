import { STAGE_NAMES, STAGES, type Shot } from '@pegbar/model';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { dayLabel } from '@/ui/calendar-day';
import { Dialog } from '@/ui/dialog';
import { Field, SelectField } from '@/ui/select-field';
import { Text } from '@/ui/text';
import { sizes, space } from '@/ui/tokens';
import { closeShotDialog } from './change-shot';
import { useRole, useTeam } from './film-team';
import { AssignmentFields, FormError, useShotForm } from './shot-form';
import { StatusDot } from './status-chip';
import { statusChoices } from './status-items';

const STAGE_CHOICES = STAGES.map((value) => ({ value, label: STAGE_NAMES[value] }));

function AssignmentFacts({ shot: { filmId, assigneeId, dueDate, brief } }: { shot: Shot }) {
  const assignee = useTeam(filmId).find(({ userId }) => userId === assigneeId);
  return (
    <>
      <View style={styles.pair}>
        <View style={styles.half}>
          <Field label="Assignee">
            <Text>{assigneeId === null ? 'Unassigned' : assignee?.displayName}</Text>
          </Field>
        </View>
        <View style={styles.half}>
          <Field label="Due date">
            <Text>{dueDate ? dayLabel(dueDate) : 'None'}</Text>
          </Field>
        </View>
      </View>
      <Field label="Brief">
        <Text selectable secondary={!brief}>
          {brief || 'None yet. An admin can write one.'}
        </Text>
      </Field>
    </>
  );
}

/** An admin sets all of it. An artist sets the status, and reads the rest. */
export function DetailsDialog({ shot }: { shot: Shot }) {
  const role = useRole(shot.filmId);
  const form = useShotForm(shot);
  const { values, set, saving, isUntouched } = form;
  return (
    <Dialog
      title={shot.name}
      onClose={closeShotDialog}
      closesFromOutside={isUntouched}
      actions={
        <>
          <Button label="Cancel" onPress={closeShotDialog} />
          <Button
            label="Save"
            kind="primary"
            busy={saving.isPending}
            onPress={isUntouched ? closeShotDialog : () => saving.mutate()}
          />
        </>
      }
    >
      <View style={styles.pair}>
        <View style={styles.half}>
          {role === 'admin' ? (
            <SelectField
              label="Stage"
              value={values.stage}
              choices={STAGE_CHOICES}
              onChange={(stage) => set({ stage, status: stage === shot.stage ? shot.status : 'todo' })}
            />
          ) : (
            <Field label="Stage">
              <View style={styles.besideField}>
                <Text>{STAGE_NAMES[shot.stage]}</Text>
              </View>
            </Field>
          )}
        </View>
        <View style={styles.half}>
          <SelectField
            label="Status"
            value={values.status}
            choices={statusChoices(role)}
            leading={<StatusDot status={values.status} />}
            onChange={(status) => set({ status })}
          />
        </View>
      </View>
      {role === 'admin' ? <AssignmentFields form={form} /> : <AssignmentFacts shot={shot} />}
      <FormError form={form} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
  besideField: { minHeight: sizes.target, justifyContent: 'center' },
});
