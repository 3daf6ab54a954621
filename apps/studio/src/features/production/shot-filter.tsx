import { STATUS_NAMES, STATUSES, type Shot, type Status } from '@pegbar/model';
import { StyleSheet, View } from 'react-native';
import { useSession } from '@/features/sign-in/session';
import { Select } from '@/ui/select-field';
import { space } from '@/ui/tokens';
import { peopleChoices, useTeam } from './film-team';

/** What is left out matches every shot. */
export interface ShotFilter {
  readonly status?: Status | undefined;
  readonly assigneeId?: string | null | undefined;
}

export const isFiltering = ({ status, assigneeId }: ShotFilter) =>
  status !== undefined || assigneeId !== undefined;

export const matches = ({ status, assigneeId }: ShotFilter, shot: Shot) =>
  (status === undefined || shot.status === status) &&
  (assigneeId === undefined || shot.assigneeId === assigneeId);

const STATUS_CHOICES = [
  { value: undefined, label: 'All shots' },
  ...STATUSES.map((value) => ({ value, label: STATUS_NAMES[value] })),
];

interface ShotFiltersProps {
  filmId: string;
  filter: ShotFilter;
  onChange: (filter: ShotFilter) => void;
}

export function ShotFilters({ filmId, filter, onChange }: ShotFiltersProps) {
  const { user } = useSession();
  const people = [
    { value: undefined, label: 'Anyone' },
    { value: user.id, label: 'Me' },
    { value: null, label: 'Unassigned' },
    ...peopleChoices(useTeam(filmId)).filter(({ value }) => value !== user.id),
  ];
  return (
    <View style={styles.filters}>
      <View>
        <Select
          quiet
          label="Filter by status"
          value={filter.status}
          choices={STATUS_CHOICES}
          onChange={(status) => onChange({ ...filter, status })}
        />
      </View>
      <Select
        quiet
        label="Filter by person"
        value={filter.assigneeId}
        choices={people}
        onChange={(assigneeId) => onChange({ ...filter, assigneeId })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { flex: 1, flexDirection: 'row', justifyContent: 'flex-end', marginRight: -space.sm },
});
