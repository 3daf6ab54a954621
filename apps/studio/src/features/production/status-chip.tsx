import { STATUS_NAMES, type Status } from '@pegbar/model';
import { StyleSheet, View } from 'react-native';
import { useCardRemark } from '@/ui/card-remark';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/tokens';
import { STATUS_COLORS } from './status-colors';

const WASH_ALPHA = '1F';

export function StatusChip({ status }: { status: Status }) {
  const color = STATUS_COLORS[status];
  useCardRemark(STATUS_NAMES[status]);
  return (
    <View style={[styles.chip, { backgroundColor: color + WASH_ALPHA }]}>
      <Text size="small" strong color={color} numberOfLines={1}>
        {STATUS_NAMES[status]}
      </Text>
    </View>
  );
}

export function StatusDot({ status }: { status: Status }) {
  return <View style={[styles.dot, { backgroundColor: STATUS_COLORS[status] }]} />;
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: radius.round },
  dot: { width: space.sm, height: space.sm, borderRadius: radius.round },
});
