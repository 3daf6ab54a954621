import { useState } from 'react';
import { useEditor } from '@/features/editor/editor-context';
import type { OpenPanelProps } from '@/features/editor/panel-button';
import { ImportImageButton } from '@/features/image-import/import-image-button';
import { useMayEdit } from '@/features/locks/use-may-edit';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { IconButton } from '@/ui/icon-button';
import { Combine, FolderPlus, Plus } from '@/ui/icons';
import { Panel } from '@/ui/panel';
import { LayerList } from './layer-list';
import type { AskTo, Question } from './question';
import { useStillCursor } from './still-cursor';

const WIDTH = 320;

function LayerActions({ askTo }: { askTo: AskTo }) {
  const { layers, playback } = useEditor();
  const { drawing, layer } = useStillCursor();
  const paused = (run: () => void) => () => {
    playback.pause();
    run();
  };
  if (!useMayEdit()) return null;
  return (
    <>
      <ImportImageButton />
      <IconButton label="Group" icon={FolderPlus} disabled={!layer} onPress={paused(() => layers.group())} />
      <IconButton
        label="Merge"
        icon={Combine}
        disabled={!layer}
        onPress={paused(() => layers.merge(askTo('Merge')))}
      />
      <IconButton label="Add layer" icon={Plus} disabled={!drawing} onPress={paused(() => layers.add())} />
    </>
  );
}

export function LayersPanel(props: OpenPanelProps) {
  const [question, setQuestion] = useState<Question>();
  const askTo: AskTo = (verb) => (reason, proceed) => setQuestion({ verb, reason, proceed });
  return (
    <>
      <Panel {...props} title="Layers" width={WIDTH} bare actions={<LayerActions askTo={askTo} />}>
        <LayerList askTo={askTo} />
      </Panel>
      {question && (
        <ConfirmDialog
          title={`${question.verb} anyway?`}
          message={question.reason}
          confirmLabel={question.verb}
          onConfirm={question.proceed}
          onClose={() => setQuestion(undefined)}
        />
      )}
    </>
  );
}
