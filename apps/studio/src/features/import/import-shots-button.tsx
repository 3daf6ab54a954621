import type { ServerApi } from '@pegbar/sync';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useSession } from '@/features/sign-in/session';
import { onFilesDropped } from '@/platform/dropped-files';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Import } from '@/ui/icons';
import { useLayoutClass } from '@/ui/layout-class';
import type { MenuItem } from '@/ui/menu';
import { ImportDialog } from './import-dialog';
import { importShots } from './import-shots';
import { isImportShowing } from './import-state';
import { chooseAndImport } from './run-import';

export const importShotsItem = (api: ServerApi, filmId: string | undefined) =>
  ({
    label: 'Import',
    icon: Import,
    onPress: () => chooseAndImport((files) => importShots(api, files, filmId)),
  }) satisfies MenuItem;

/**
 * Makes new shots of a film, or without one, a new film. While it is mounted, files can be dropped on the page, also
 * where a menu has taken the button's place.
 */
export function ImportShotsButton({ filmId, isInMenu }: { filmId?: string; isInMenu?: boolean }) {
  const { api } = useSession();
  const isFocused = useIsFocused();
  useEffect(
    () =>
      isFocused ? onFilesDropped((files) => isImportShowing() || importShots(api, files, filmId)) : undefined,
    [api, filmId, isFocused],
  );
  const Control = useLayoutClass() === 'phone' ? IconButton : Button;
  return (
    <>
      {!isInMenu && <Control {...importShotsItem(api, filmId)} />}
      <ImportDialog />
    </>
  );
}
