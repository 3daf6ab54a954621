import type { Editor } from '@pegbar/editor';
import { createContext, use } from 'react';

export const EditorContext = createContext<Editor | undefined>(undefined);

export function useEditor(): Editor {
  const editor = use(EditorContext);
  if (!editor) throw new Error('This control belongs in the Shot Editor.');
  return editor;
}
