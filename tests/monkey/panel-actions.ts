import { BLEND_MODES, EASINGS, keysOf, shotLength } from '@pegbar/model';
import type { Actions, Player } from './player.ts';

const agree = (_reason: string, proceed: () => void) => proceed();

export function layerActions({ editor, onLayer, random, pick, coin, between }: Player): Actions {
  const { layers, cursor } = editor;
  return {
    'add a layer': () => layers.add(),
    group: () => layers.group(),
    merge: () => layers.merge(agree),
    'select a layer': onLayer((id) => cursor.selectLayer(id)),
    'select another layer': onLayer((id) => cursor.toggleLayer(id)),
    'duplicate a layer': onLayer((id) => layers.duplicate([id])),
    'delete a layer': onLayer((id) => layers.delete([id])),
    ungroup: onLayer((id) => layers.ungroup(id, agree)),
    mask: onLayer((id) => layers.setMask(id, coin())),
    'move a layer': onLayer((id) => layers.moveOneStep([id], pick(['up', 'down']))),
    'blend a layer': onLayer((id) => layers.update(id, { clipped: coin(), blendMode: pick(BLEND_MODES) })),
    'hide a layer': onLayer((id) => layers.update(id, { visible: random.chance(0.8) })),
    'fade a layer': onLayer((id) => {
      layers.previewOpacity(id, random.fraction());
      layers.setOpacity(id, between(0.3, 1));
    }),
  };
}

export function timelineActions(player: Player): Actions {
  const { editor, timeline, content, onDrawing, onSequence, random, pick, coin, between } = player;
  const { cursor, playback } = editor;
  const along = (use: (ids: string[]) => unknown) =>
    onDrawing((id) => use(timeline.selection.idsAlongWith(id)));
  return {
    'add a drawing': () => timeline.addDrawing(),
    'in-between': onDrawing((id) => timeline.insertInBetween(id)),
    'duplicate drawings': along((ids) => timeline.duplicateDrawing(ids)),
    'delete drawings': along((ids) => timeline.deleteDrawing(ids)),
    'hide drawings': along((ids) => timeline.setDrawingHidden(ids, random.chance(0.15))),
    'mark drawings': along((ids) => timeline.markDrawings(ids, 'key')),
    hold: along((ids) => timeline.setHold(ids, random.integer(1, 5))),
    reverse: along((ids) => timeline.reverseDrawings(ids)),
    nudge: along((ids) => timeline.nudgeDrawings(ids, pick([1, -1]))),
    'move drawings': along((ids) =>
      onSequence((sequenceId) => timeline.moveDrawings(ids, { sequenceId, index: 0 }))(),
    ),
    'copy drawings': along((ids) => timeline.copyDrawings(ids)),
    'paste drawings': () => timeline.pasteDrawings(),
    'repeat a drawing': onDrawing((id) => timeline.repeatDrawing(id)),
    'open the repeat bar': timeline.toggleRepeating,
    unlink: along((ids) => timeline.unlinkDrawings(ids)),
    'select a drawing': onDrawing((id) => timeline.selection.toggle(id)),
    'select all or none': () => (coin() ? timeline.selection.all() : timeline.selection.clear()),
    'keep timing': () => timeline.session.setState({ keepTiming: random.chance(0.3) }),
    step: () =>
      pick([timeline.nextDrawing, timeline.previousDrawing, timeline.nextKey, timeline.previousKey])(),
    seek: onSequence((id) => cursor.seek(random.integer(1, shotLength(content()) + 3), id)),
    play: () => playback.toggle(pick(['forward', 'backward'])),
    pause: () => playback.pause(),
    'loop a range': timeline.toggleRange,
    'add a sequence': () => timeline.addSequence(),
    'duplicate a sequence': onSequence(
      (id) => content().sequences.length < 5 && timeline.duplicateSequence(id),
    ),
    'delete a sequence': onSequence((id) => timeline.deleteSequence(id)),
    'move a sequence': onSequence((id) => timeline.moveSequence(id, random.integer(0, 2))),
    'set a sequence': onSequence((id) =>
      timeline.updateSequence(id, {
        hidden: random.chance(0.1),
        locked: random.chance(0.1),
        opacity: coin() ? 1 : between(0.3, 1),
      }),
    ),
  };
}

export function keyActions({ editor, content, onSequence, random, pick, coin, between }: Player): Actions {
  const { motion } = editor;
  const someTrack = () => pick([null, ...content().sequences.map(({ id }) => id)]);
  function slide<Value>(change: { show(value: Value): void; commit(): void; cancel(): void }, value: Value) {
    change.show(value);
    if (random.chance(0.8)) change.commit();
    else change.cancel();
  }
  return {
    animate: () => motion.animate(someTrack()),
    'add a key': () => motion.addKey(),
    'delete a key': () => motion.deleteKey(),
    'delete all keys': () => motion.deleteAllKeys(someTrack()),
    'place a key': () => motion.change({ x: between(-60, 60), y: random.integer(-40, 40) }),
    'scale a key': () =>
      motion.change({ scale: between(0.5, 2.5), rotation: coin() ? 0 : between(-400, 400) }),
    'fade a key': () => motion.change({ opacity: pick([0, 0.5, 1, 1]) }),
    ease: () => motion.setEasing(pick(EASINGS)),
    'copy keys': () => motion.copyKeys(someTrack()),
    'paste keys': () => motion.pasteKeys(someTrack()),
    'step by key': () => motion.step(pick([1, -1])),
    'retime a key'() {
      const track = someTrack();
      const key = random.pick(keysOf(content(), track));
      if (key) slide(motion.retime({ track, frame: key.frame }), random.integer(-2, 20));
    },
    parallax: onSequence((id) => slide(motion.adjustParallax(id), pick([0, 0.5, 1, 2]))),
    pivot: onSequence((id) => slide(motion.adjustPivot(id), { x: random.integer(-30, 30), y: 10 })),
  };
}
