import { RULER_HEIGHT, type Editor, type MenuSubject } from '@pegbar/editor';
import { View, type ViewProps } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useSurface } from './surface-context';
import { SURFACE_CURSOR } from './timeline-styles';

interface SurfaceButtonProps extends Pick<ViewProps, 'style' | 'children'> {
  label: string;
  onActivate: () => void;
  isCurrent: (cursor: Editor['cursor']['current']) => boolean;
  selected?: boolean;
  menu?: MenuSubject;
}

/** A part of the surface as a keyboard or a screen reader meets it. Pointers go to the surface itself. */
export function SurfaceButton({
  label,
  onActivate,
  isCurrent,
  selected,
  menu,
  style,
  children,
}: SurfaceButtonProps) {
  const current = useStore(useEditor().cursor.state, isCurrent);
  const { openMenu } = useSurface();
  // A click that no pointer made counts 0 presses.
  const browser = {
    onClick: ({ nativeEvent }: { nativeEvent: { detail?: number } }) =>
      nativeEvent.detail === 0 && onActivate(),
    'aria-pressed': selected || undefined,
  };
  return (
    <View
      {...browser}
      accessible
      role="button"
      aria-label={label}
      aria-current={current}
      accessibilityState={{ selected }}
      tabIndex={current ? 0 : -1}
      accessibilityActions={[{ name: 'activate' }, ...(menu ? [{ name: 'longpress', label: 'Menu' }] : [])]}
      onAccessibilityAction={({ nativeEvent }) =>
        menu && nativeEvent.actionName === 'longpress'
          ? openMenu(menu, { x: 0, y: RULER_HEIGHT })
          : onActivate()
      }
      style={[SURFACE_CURSOR, style]}
    >
      {children}
    </View>
  );
}
