import { describe, expect, test } from 'vitest';
import { exposureAt, shotLength } from '../timing.ts';
import { Random, randomContent } from '../testing/index.ts';
import { anchorAt, noteFrame, placeOfNote } from './anchors.ts';
import { mentionsIn, mentionUnderWay } from './mentions.ts';

/** Each drawing is named by a letter, and held for the number after it. */
function shotOf(holds: string, { loop = false, cutFrames = null as number | null } = {}) {
  const drawings = holds
    .split(' ')
    .map((each) => ({ id: each[0], holdFrames: Number(each.slice(1)), hidden: false }));
  return { cutFrames, sequences: [{ id: 'bird', loop, drawings }] } as never;
}

describe('a note follows its drawing', () => {
  const onB = anchorAt(shotOf('a2 b4 c1'), 5, 'bird');
  test.each([
    ['an earlier hold grows', 'a10 b4 c1', 13],
    ['its drawing is moved', 'c1 b4 a2', 4],
    ['its own hold grows', 'a2 b9 c1', 5],
    ['its own hold ends before it', 'a2 b2 c1', 4],
    ['its drawing is deleted', 'a1 c1', 5],
  ])('when %s', (_, holds, frame) => expect(noteFrame(onB, shotOf(holds))).toBe(frame));

  const looped = (holds: string, cutFrames = 40) => shotOf(holds, { loop: true, cutFrames });
  const onThirdPass = anchorAt(looped('a2 b2'), 12, 'bird');
  test.each([
    ['is retimed', looped('a3 b2'), 15],
    ['repeats less often', looped('a2 b2', 9), 8],
    ['is cut within that hold', looped('a2 b2', 11), 11],
    ['stops looping', shotOf('a2 b2', { cutFrames: 40 }), 4],
  ])('on a repeat of a loop that %s', (_, content, frame) =>
    expect(noteFrame(onThirdPass, content)).toBe(frame),
  );

  test('and on any frame of any shot it starts out on that frame', () => {
    for (let seed = 1; seed <= 30; seed++) {
      const content = randomContent(new Random(seed), 30);
      for (const sequence of content.sequences) {
        for (let frame = 1; frame <= Math.min(shotLength(content), 100) + 2; frame++) {
          const drawing = exposureAt(sequence, frame, shotLength(content))?.drawing;
          const place = placeOfNote(anchorAt(content, frame, sequence.id), content);
          expect([place.frame, place.drawing?.id]).toEqual([frame, drawing?.id]);
        }
      }
    }
  });
});

describe('mentions', () => {
  const people = ['Ana', 'Ana María', 'Ben (BG)', '田中'].map((displayName) => ({
    userId: displayName,
    displayName,
  }));
  test.each([
    ['@ana, and @Ben (BG)', ['Ana', 'Ben (BG)']],
    ['@Ana María please', ['Ana María']],
    ['ここは@田中さん', ['田中']],
    ['ถาม@Anaครับ', ['Ana']],
    ['mail@Ana, @Anatole, @ Ana, @', []],
  ])('%s', (text, names) =>
    expect(mentionsIn(text, people).flatMap(({ userIds }) => userIds)).toEqual(names),
  );

  test('a name is offered by the start of any of its words, until it is complete', () => {
    const offered = (text: string) => mentionUnderWay(text, people)?.people.map(({ userId }) => userId);
    expect(['See @a', 'See @mar', 'See @Ben (BG) ', 'a@'].map(offered)).toEqual([
      ['Ana', 'Ana María'],
      ['Ana María'],
      [],
      undefined,
    ]);
  });
});
