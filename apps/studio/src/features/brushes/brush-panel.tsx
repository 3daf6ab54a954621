import { strokeToolOf } from '@pegbar/editor';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import type { OpenPanelProps } from '@/features/editor/panel-button';
import { useLayoutClass } from '@/ui/layout-class';
import { Panel } from '@/ui/panel';
import { Tabs } from '@/ui/tabs';
import { space } from '@/ui/tokens';
import { LibraryPage } from './library-page';
import { Pad } from './pad';
import { SaveBrushButton } from './save-brush-button';
import { PenPage, StrokePage, TexturePage, TipPage } from './settings-pages';

const PAGES = { Library: LibraryPage, Stroke: StrokePage, Tip: TipPage, Pen: PenPage, Texture: TexturePage };
type PageName = keyof typeof PAGES;

export function BrushPanel(props: OpenPanelProps) {
  const toolInUse = useStore(useEditor().toolMode.state, (state) => strokeToolOf(state.tool));
  const [tab, setTab] = useState({ tool: toolInUse, toolInUse });
  if (tab.toolInUse !== toolInUse) setTab({ tool: toolInUse, toolInUse });
  const { tool } = tab;
  const [page, setPage] = useState<PageName>('Library');
  const Page = PAGES[page];
  const isSheet = useLayoutClass() === 'phone';
  return (
    <Panel
      {...props}
      title="Brush settings"
      width={356}
      heading={
        <Tabs
          tabs={['Brush', 'Eraser']}
          selected={tool === 'brush' ? 'Brush' : 'Eraser'}
          onSelect={(name) => setTab({ tool: name === 'Brush' ? 'brush' : 'eraser', toolInUse })}
        />
      }
      actions={<SaveBrushButton tool={tool} onSaved={() => setPage('Library')} />}
      pinned={
        <View style={styles.pinned}>
          <Pad key={tool} tool={tool} />
          <Tabs tabs={Object.keys(PAGES) as PageName[]} selected={page} onSelect={setPage} />
        </View>
      }
    >
      <View style={isSheet && styles.sheetPage}>
        <Page tool={tool} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  // A sheet grows upward, so a short page would move the tabs from under the finger.
  sheetPage: { minHeight: 260 },
  pinned: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.sm },
});
