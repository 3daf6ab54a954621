import { LIMITS, mentionUnderWay, type TeamMember } from '@pegbar/model';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { useSession } from '@/features/sign-in/session';
import { Avatar } from '@/ui/avatar';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { colors, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface MentionFieldProps {
  label: string;
  placeholder: string;
  text: string;
  team: readonly TeamMember[];
  lines: number;
  error?: string | undefined;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

const LINE_HEIGHT = 22;

/** Text in which "@" offers the team's names. Enter takes the first of them, or else submits. */
export function MentionField({ text, team, lines, onChange, onSubmit, ...field }: MentionFieldProps) {
  const { user } = useSession();
  const input = useRef<TextInput>(null);
  // After a change, it counts as at the end until the field says where it is.
  const [placedAt, setPlacedAt] = useState<number>();
  const caret = placedAt ?? text.length;
  function change(typed: string): void {
    setPlacedAt(undefined);
    onChange(typed);
  }
  const others = team.filter(({ userId }) => userId !== user.id);
  const mention = mentionUnderWay(text.slice(0, caret), others);

  function complete({ displayName }: TeamMember): void {
    change(`${text.slice(0, mention!.start)}@${displayName} ${text.slice(caret)}`);
    input.current?.focus();
  }
  const enter = () => (mention?.people[0] ? complete(mention.people[0]) : onSubmit());

  // A browser submits no field of several lines by itself. Only its events tell of Shift, which makes a new line.
  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    enter();
  }

  return (
    <View style={styles.field}>
      <TextField
        {...field}
        ref={input}
        multiline
        enterKeyHint="send"
        maxLength={LIMITS.noteCharacters}
        value={text}
        onChangeText={change}
        onSelectionChange={({ nativeEvent }) => setPlacedAt(nativeEvent.selection.end)}
        onKeyPress={onKeyPress}
        onSubmit={enter}
        style={[styles.input, { height: lines * LINE_HEIGHT + 22 }]}
      />
      {mention?.people[0] && (
        <ScrollView horizontal keyboardShouldPersistTaps="always" contentContainerStyle={styles.people}>
          {mention.people.map((person) => (
            <Touchable
              key={person.userId}
              aria-label={`Mention ${person.displayName}`}
              onPress={() => complete(person)}
              style={styles.person}
            >
              <Avatar userId={person.userId} name={person.displayName} />
              <Text numberOfLines={1} style={styles.name}>
                {person.displayName}
              </Text>
            </Touchable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: { paddingVertical: 10, lineHeight: LINE_HEIGHT, textAlignVertical: 'top' },
  people: { gap: space.sm },
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colors.control,
  },
  name: { maxWidth: 160 },
});
