import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/ui/icon-button';
import { Inbox } from '@/ui/icons';
import { Text } from '@/ui/text';
import { colors, radius, space } from '@/ui/tokens';
import { useInbox } from './use-inbox';

export function InboxButton() {
  const unread = useInbox().value?.unread ?? 0;
  return (
    <IconButton
      label={unread > 0 ? `Inbox, ${unread} unread` : 'Inbox'}
      icon={Inbox}
      onPress={() => router.push('/inbox')}
    >
      {unread > 0 && (
        <View style={styles.badge}>
          <Text size="small" strong tabular color={colors.backdrop} allowFontScaling={false}>
            {unread > 99 ? '99+' : unread}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 3,
    right: 2,
    minWidth: space.lg,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.information,
  },
});
