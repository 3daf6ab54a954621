import { useState } from 'react';
import { copyText } from '@/platform/copy-text';
import { Button } from '@/ui/button';
import { Dialog } from '@/ui/dialog';
import { TextField } from '@/ui/text-field';
import { showToast } from '@/ui/toast';

export const LINK_COPIED = 'Link copied. It lets one person join, whoever has it.';

/** For a browser that copies only in direct answer to a press, as Safari does. */
export function LinkDialog({ url, onClose }: { url: string; onClose: () => void }) {
  const [error, setError] = useState<string>();

  async function copy() {
    if (!(await copyText(url)))
      return setError('This browser would not copy it. Select the link, and copy it yourself.');
    showToast(LINK_COPIED);
    onClose();
  }

  return (
    <Dialog
      title="Invitation link"
      onClose={onClose}
      actions={
        <>
          <Button label="Close" onPress={onClose} />
          <Button label="Copy" kind="primary" onPress={() => void copy()} />
        </>
      }
    >
      <TextField label="Link" value={url} error={error} autoFocus selectTextOnFocus inputMode="none" />
    </Dialog>
  );
}
