import type { Version } from '@pegbar/model';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { dayOf, timesOf, titleOf } from '@/features/versions/version-words';
import { Icon } from '@/ui/icon';
import { ChevronDown } from '@/ui/icons';
import { Menu } from '@/ui/menu';
import { Text } from '@/ui/text';
import { colors, radius, sizes, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export const nameOf = (version: Version | undefined) => (version ? titleOf(version) : 'Now');

const whenOf = (version: Version) => `${dayOf(version.changedAt)} ${timesOf(version)}`;

interface VersionChooserProps {
  label: string;
  versions: readonly Version[];
  /** Without one, it is the shot as last saved. */
  chosen: Version | undefined;
  /** What stands for it in the picture. */
  color: string | undefined;
  onChoose: (versionId: string | undefined) => void;
}

export function VersionChooser({ label, versions, chosen, color, onChoose }: VersionChooserProps) {
  const button = useRef<View>(null);
  const [isOpen, setOpen] = useState(false);
  const items = [undefined, ...versions].map((version) => ({
    label: version
      ? `v${version.number}${version.name ? ` ${version.name}` : ''} · ${whenOf(version)}`
      : 'Now',
    checked: version === chosen,
    onPress: () => onChoose(version?.id),
  }));
  return (
    <>
      <Touchable
        ref={button}
        aria-label={`${label}: ${nameOf(chosen)}`}
        aria-expanded={isOpen}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        {color && <View style={[styles.swatch, { backgroundColor: color }]} />}
        <View style={styles.words}>
          <Text strong numberOfLines={1}>
            {nameOf(chosen)}
          </Text>
          <Text size="small" secondary tabular numberOfLines={1}>
            {chosen ? whenOf(chosen) : 'As last saved'}
          </Text>
        </View>
        <Icon icon={ChevronDown} size={sizes.smallIcon} color={colors.icon} />
      </Touchable>
      {isOpen && <Menu label={label} anchor={button} items={items} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colors.control,
  },
  swatch: { width: space.md, height: space.md, borderRadius: radius.round },
  words: { flex: 1 },
});
