import { Terminal } from '@/ui/icons';
import { Notice } from '@/ui/notice';

export function ConsoleMailNote() {
  return (
    <Notice
      icon={Terminal}
      message="This server sends no mail. It prints the code on its console, where you started it."
    />
  );
}
