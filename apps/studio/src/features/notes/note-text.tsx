import { mentionsIn, type TeamMember } from '@pegbar/model';
import { Fragment } from 'react';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';

interface NoteTextProps {
  text: string;
  team: readonly TeamMember[];
  /** Cuts it short. Without it, it is whole and can be selected. */
  lines?: number;
}

export function NoteText({ text, team, lines }: NoteTextProps) {
  const mentions = mentionsIn(text, team);
  return (
    <Text numberOfLines={lines} selectable={lines === undefined}>
      {mentions.map(({ start, end }, i) => (
        <Fragment key={start}>
          {text.slice(mentions[i - 1]?.end ?? 0, start)}
          <Text strong color={colors.information}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(mentions.at(-1)?.end ?? 0)}
    </Text>
  );
}
