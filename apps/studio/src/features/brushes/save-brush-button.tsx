import type { StrokeToolName } from '@pegbar/editor';
import { nameSchema, nameWithSuffix, type BrushPreset } from '@pegbar/model';
import { useState } from 'react';
import { useEditor } from '@/features/editor/editor-context';
import { refreshResources } from '@/features/server-data/query-client';
import { useSession } from '@/features/sign-in/session';
import { IconButton } from '@/ui/icon-button';
import { BookmarkPlus } from '@/ui/icons';
import { PromptDialog } from '@/ui/prompt-dialog';
import { PRESETS_PATH, useChoices } from './presets';

export function SaveBrushButton({ tool, onSaved }: { tool: StrokeToolName; onSaved: () => void }) {
  const { api } = useSession();
  const { settings } = useEditor();
  const { current } = useChoices(tool);
  const [naming, setNaming] = useState(false);

  async function save(name: string): Promise<void> {
    const brush = settings.state.getState()[tool];
    const { id } = await api.json<BrushPreset>('POST', PRESETS_PATH, { ...brush, tool, name });
    await refreshResources();
    settings.choose(tool, { id, brush });
    onSaved();
  }

  return (
    <>
      <IconButton label={`Save ${tool}`} icon={BookmarkPlus} onPress={() => setNaming(true)} />
      {naming && (
        <PromptDialog
          title={`Save ${tool}`}
          label="Name"
          submitLabel="Save"
          initialText={current ? nameWithSuffix(current.name, 'copy') : `My ${tool}`}
          schema={nameSchema}
          onSubmit={save}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  );
}
