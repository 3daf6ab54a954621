import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { colors, personColors, radius } from './tokens';

interface AvatarProps {
  userId: string;
  name: string;
  size?: number;
}

export function personColor(userId: string): string {
  const sum = Array.from(userId).reduce((total, character) => total + character.charCodeAt(0), 0);
  return personColors[sum % personColors.length]!;
}

export function Avatar({ userId, name, size = 24 }: AvatarProps) {
  const backgroundColor = personColor(userId);
  return (
    <View
      accessible
      role="img"
      aria-label={name}
      style={[styles.avatar, { width: size, height: size, backgroundColor }]}
    >
      <Text strong size={size < 32 ? 'small' : 'body'} color={colors.backdrop} allowFontScaling={false}>
        {Array.from(name)[0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
