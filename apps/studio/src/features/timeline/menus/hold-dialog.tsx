import { holdFramesSchema, type DrawingNode } from '@pegbar/model';
import { z } from 'zod';
import { useEditor } from '@/features/editor/editor-context';
import { PromptDialog } from '@/ui/prompt-dialog';

const typedHold = z.string().transform(Number).pipe(holdFramesSchema);

export function HoldDialog({ drawings, onClose }: { drawings: readonly DrawingNode[]; onClose: () => void }) {
  const { timeline } = useEditor();
  return (
    <PromptDialog
      title={drawings.length > 1 ? `Set hold of ${drawings.length} drawings` : 'Set hold'}
      label="Frames"
      submitLabel="Set hold"
      inputMode="numeric"
      initialText={String(drawings[0]?.holdFrames)}
      schema={typedHold}
      onSubmit={(frames) =>
        timeline.setHold(
          drawings.map(({ id }) => id),
          frames,
        )
      }
      onClose={onClose}
    />
  );
}
