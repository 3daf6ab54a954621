import type { Reply } from '@pegbar/model';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/ui/avatar';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { timeAgo } from '@/ui/wording';
import { useAuthorName } from './use-author-name';

/** Who wrote a note or a reply, and when. The children come at its end. */
export function Byline({
  writing: { author, createdAt },
  children,
}: {
  writing: Reply;
  children?: ReactNode;
}) {
  const name = useAuthorName(author);
  return (
    <View style={styles.byline}>
      <View aria-hidden>
        <Avatar userId={author.userId ?? name} name={name} />
      </View>
      <Text strong numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      <Text size="small" secondary numberOfLines={1} style={styles.time}>
        {timeAgo(createdAt)}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  name: { flexShrink: 1 },
  time: { flexGrow: 1, flexShrink: 0 },
});
