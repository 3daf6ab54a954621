import { nameSchema } from '@pegbar/model';
import { useState } from 'react';
import { useEditor } from '@/features/editor/editor-context';
import { ImportPaletteButton } from '@/features/import/library-buttons';
import { ListStatus } from '@/features/server-data/list-status';
import { refreshResources } from '@/features/server-data/query-client';
import { useSession } from '@/features/sign-in/session';
import { IconButton } from '@/ui/icon-button';
import { Plus } from '@/ui/icons';
import { PanelSection } from '@/ui/panel-section';
import { PromptDialog } from '@/ui/prompt-dialog';
import { FilmColorRow } from './film-color-row';
import { useFilmPalette } from './palettes';

export function FilmPalette() {
  const { api } = useSession();
  const { settings } = useEditor();
  const palette = useFilmPalette();
  const [naming, setNaming] = useState(false);

  async function add(name: string): Promise<void> {
    await api.json('POST', palette.path, { name, ...settings.state.getState().color });
    await refreshResources();
  }

  return (
    <PanelSection
      title="Film palette"
      actions={
        <>
          <ImportPaletteButton label="Import to film palette" path={palette.path} />
          <IconButton label="Add to film palette" icon={Plus} onPress={() => setNaming(true)} />
        </>
      }
    >
      <ListStatus
        list={palette}
        whenEmpty="Add the current colour under a name, and the whole team paints with the same one."
      />
      {palette.value?.map((color) => (
        <FilmColorRow key={color.id} color={color} />
      ))}
      {naming && (
        <PromptDialog
          title="Add to film palette"
          label="Name"
          placeholder="Bird, wing shadow"
          submitLabel="Add"
          schema={nameSchema}
          onSubmit={add}
          onClose={() => setNaming(false)}
        />
      )}
    </PanelSection>
  );
}
