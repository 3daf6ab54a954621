import type { Shot, TeamMember } from '@pegbar/model';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/ui/avatar';
import { CardPill } from '@/ui/card-pill';
import { IconButton } from '@/ui/icon-button';
import { CalendarDays, MessageSquare, UserPlus } from '@/ui/icons';
import { colors, space } from '@/ui/tokens';
import { counted } from '@/ui/wording';
import { openShotDetails } from './change-shot';
import { dueOf } from './due';

/** Places itself along the foot of a card's picture. */
export function CardFacts({ shot, openNotes }: { shot: Shot; openNotes: number }) {
  const due = dueOf(shot);
  return (
    <View style={styles.foot}>
      {due && (
        <CardPill icon={CalendarDays} color={due.isLate ? colors.danger : colors.icon} label={due.label} />
      )}
      {openNotes > 0 && (
        <CardPill icon={MessageSquare} color={colors.icon} label={counted(openNotes, 'note')} />
      )}
    </View>
  );
}

interface AssigneeButtonProps {
  shot: Shot;
  assignee: TeamMember | undefined;
  canAssign: boolean;
}

export function AssigneeButton({ shot, assignee, canAssign }: AssigneeButtonProps) {
  const open = () => openShotDetails(shot);
  if (assignee) {
    return (
      <IconButton label={`Assigned to ${assignee.displayName}`} onPress={open}>
        <Avatar userId={assignee.userId} name={assignee.displayName} />
      </IconButton>
    );
  }
  return (
    canAssign && <IconButton label="Assign" icon={UserPlus} tint={colors.textSecondary} onPress={open} />
  );
}

const styles = StyleSheet.create({
  foot: {
    position: 'absolute',
    left: space.sm,
    bottom: space.sm,
    // Clear of the length.
    right: 72,
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    gap: space.xs,
    pointerEvents: 'none',
  },
});
