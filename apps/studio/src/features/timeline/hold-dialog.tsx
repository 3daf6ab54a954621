import { holdFramesSchema, type DrawingNode } from '@pegbar/model';
import { z } from 'zod';
import { useEditor } from '@/features/editor/editor-context';
import { PromptDialog } from '@/ui/prompt-dialog';

const typedHold = z.string().transform(Number).pipe(holdFramesSchema);

export function HoldDialog({ drawing, onClose }: { drawing: DrawingNode; onClose: () => void }) {
  const { timeline } = useEditor();
  return (
    <PromptDialog
      title="Set hold"
      label="Frames"
      submitLabel="Set hold"
      inputMode="numeric"
      initialText={String(drawing.holdFrames)}
      schema={typedHold}
      onSubmit={(frames) => timeline.setHold(drawing.id, frames)}
      onClose={onClose}
    />
  );
}
