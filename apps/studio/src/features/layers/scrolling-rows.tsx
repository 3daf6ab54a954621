import { layerRows } from '@pegbar/editor';
import { ancestorsOf, type DrawingNode, type LayerNode } from '@pegbar/model';
import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useEditor } from '@/features/editor/editor-context';
import { useListScroll } from '@/ui/hold-drag/list-scroll';
import { chooseRows, idsWith } from './choose-rows';
import { DragMarks } from './drag-marks';
import { LayerRow, type RowActions } from './layer-row';
import { listLayout, ROW_HEIGHT } from './list-layout';
import { useRowDrag } from './row-drag';

/** An object that never changes, and calls the actions of the latest render. */
function useSteady(actions: RowActions): RowActions {
  const latest = useRef(actions);
  useLayoutEffect(() => {
    latest.current = actions;
  });
  const [steady] = useState<RowActions>(() => ({
    choose: (...given) => latest.current.choose(...given),
    openMenu: (...given) => latest.current.openMenu(...given),
    moveOneStep: (...given) => latest.current.moveOneStep(...given),
    lift: (...given) => latest.current.lift(...given),
    dragBy: (...given) => latest.current.dragBy(...given),
    letGo: (...given) => latest.current.letGo(...given),
  }));
  return steady;
}

interface ScrollingRowsProps {
  drawing: DrawingNode;
  current: LayerNode;
  selected: readonly LayerNode[];
  onMenu: RowActions['openMenu'];
}

/** Only the rows in sight are drawn, and the one that is being dragged. */
export function ScrollingRows({ drawing: { layers }, current, selected, onMenu }: ScrollingRowsProps) {
  const editor = useEditor();
  const collapsedIds = useStore(editor.layers.state, (state) => state.collapsedIds);
  const rows = useMemo(() => layerRows(layers, collapsedIds), [layers, collapsedIds]);
  const openIndex = rows.findIndex(({ layer }) => layer === current);
  const layout = listLayout(rows.length, openIndex);
  const { scroll, shown } = useListScroll(ROW_HEIGHT);
  const dragging = useRowDrag({ layers, rows, layout, scroll });
  const { drag } = dragging;

  const actions = useSteady({
    choose: ({ id }, how) => chooseRows(editor, rows, id, how),
    openMenu: onMenu,
    moveOneStep: ({ id }, direction) => editor.layers.moveOneStep(idsWith(editor, id), direction),
    lift: (row, grip) => dragging.lift(row, idsWith(editor, row.layer.id), grip),
    dragBy: dragging.dragBy,
    letGo(how) {
      const ended = dragging.letGo();
      if (how === 'drop' && ended?.drop) editor.layers.move(ended.ids, ended.drop);
    },
  });

  const bringCurrentIntoSight = useEffectEvent(() => {
    if (openIndex < 0 || scroll.viewHeight === 0) return;
    const y = Math.min(
      layout.topOf(openIndex),
      Math.max(scroll.y, layout.topOf(openIndex + 1) - scroll.viewHeight),
    );
    if (y !== scroll.y) scroll.moveTo(y, layout.height);
  });
  useEffect(() => bringCurrentIntoSight(), [current.id, current.order, current.parentGroupId, shown.height]);

  const { first, end } = layout.drawnAt(shown.y, shown.height);
  const aroundCurrent = ancestorsOf(layers, current);
  return (
    <ScrollView {...scroll.viewProps} testID="layer-list">
      <View style={{ height: layout.height }}>
        {rows.map(({ layer, depth }, index) => {
          if ((index < first || index >= end) && layer.id !== drag?.row.layer.id) return null;
          const isCollapsed = collapsedIds.has(layer.id);
          return (
            <LayerRow
              key={layer.id}
              layer={layer}
              depth={depth}
              top={layout.topOf(index)}
              isCurrent={layer === current}
              isSelected={selected.includes(layer)}
              holdsCurrent={isCollapsed && aroundCurrent.includes(layer)}
              isCollapsed={isCollapsed}
              isCarried={drag?.carried.has(layer.id) ?? false}
              actions={actions}
            />
          );
        })}
        {drag && <DragMarks drag={drag} rows={rows} layout={layout} />}
      </View>
    </ScrollView>
  );
}
