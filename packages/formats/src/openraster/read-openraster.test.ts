import { zipSync } from 'fflate';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { encodeBitmap, filledBitmap, imageOf, ONE_PIXEL } from '../layered/bitmap.ts';
import { imported, refusal } from '../layered/testing/imports.ts';
import { readOpenRaster } from './read-openraster.ts';

const DOT = filledBitmap(ONE_PIXEL, [200, 30, 40, 100]);
const dot = await encodeBitmap(DOT);

const layer = (name: string, attributes = '', src = 'dot.png') =>
  `<layer name="${name}" src="${src}" ${attributes}/>`;
const image = (stack: string, attributes = '') =>
  `<image w="3" h="1" ${attributes}><stack>${stack}</stack></image>`;

function fileOf(xml: string | Buffer, files: Record<string, Uint8Array> = {}) {
  return zipSync({ 'stack.xml': Buffer.from(xml), 'dot.png': dot, ...files });
}
const open = (...file: Parameters<typeof fileOf>) => imported(readOpenRaster, fileOf(...file));

test('layers arrive bottom first, with their settings, places and names', async () => {
  const top = layer(
    'a &amp;lt; &#x7DDA;&#233;',
    'x="-4" y="2" opacity="0,5" visibility="Hidden" composite-op="SVG:Plus"',
  );
  const { layers, pixel, losses } = await open(
    `\ufeff\r\n${image(`${top}\r\n\r\n${layer('007', '', 'DOT.png')}`)}`,
  );
  expect(layers).toMatchObject([
    { name: '007', opacity: 1, visible: true, blendMode: 'normal' },
    { name: 'a &lt; 線é', opacity: 0.5, visible: false, blendMode: 'add', transform: [1, 0, 0, 1, -4, 2] },
  ]);
  expect([await pixel('007', 0, 0), losses]).toEqual([[...DOT.data], []]);
});

test.for([
  ['', '', false],
  ['', 'isolation="auto"', true],
  ['', 'isolation="auto" composite-op="svg:screen"', false],
  ['xmlns:mypaint="m"', '', true],
  ['xmlns:mypaint="m"', 'opacity="0.5"', false],
  ['xmlns:mypaint="m"', 'isolation="isolate"', false],
] as const)('in <image %s>, <stack %s> passes through: %s', async ([outer, inner, passThrough]) => {
  expect((await open(image(`<stack ${inner}/>`, outer))).layers).toMatchObject([
    { kind: 'group', passThrough },
  ]);
});

test('a layer that keeps the alpha below is clipped to all of it', async () => {
  const shade = layer('Shade', 'composite-op="svg:multiply" alpha-preserve="true"');
  const { layers } = await open(
    image(shade + layer('Tint', 'composite-op="svg:src-atop"') + layer('B') + layer('A')),
  );
  const [parentGroupId, top] = [layers[0]!.id, { parentGroupId: null, clipped: true }];
  expect(layers).toMatchObject([
    { kind: 'group' },
    { name: 'A', parentGroupId },
    { name: 'B', parentGroupId },
    { ...top, blendMode: 'normal' },
    { ...top, blendMode: 'multiply' },
  ]);
});

test.for([
  ['svg:dst-in', [0, 100, 0]],
  ['svg:dst-out', [255, 155, 255]],
] as const)('%s becomes a mask', async ([operator, expected]) => {
  const { layer: find, alphas } = await open(
    image(layer('Cut', `x="1" composite-op="${operator}"`) + layer('A')),
  );
  expect([find('Cut').maskOf, await alphas('Cut')]).toEqual([find('A').id, expected]);
});

test("MyPaint's background tile covers the canvas", async () => {
  const { alphas } = await open(image(layer('Paper', 'mypaint:background-tile="dot.png"')));
  expect(await alphas('Paper')).toEqual([100, 100, 100]);
});

test('what cannot be kept is listed by layer, and stored numbers stay', async () => {
  const p3 = await imageOf(DOT).withIccProfile('p3').png().toBuffer();
  const deep = await imageOf(DOT).toColourspace('rgb16').png().toBuffer();
  const stack = [
    layer('Wide', '', 'p3.png'),
    layer('Deep', '', 'deep.png'),
    layer('Logo', '', 'logo.svg'),
    '<filter name="Blur"/>',
    layer('Glow', 'composite-op="svg:color-dodge"'),
  ];
  const files = { 'p3.png': p3, 'deep.png': deep, 'logo.svg': Buffer.from('<svg/>') };
  const { losses, pixel } = await open(image(stack.join('')), files);
  expect(losses).toEqual([
    'Glow: Its blend mode “svg:color-dodge” became Normal.',
    'Blur: This filter layer was left out.',
    'Logo: Its picture is not a PNG, so it is empty.',
    'Deep: Its 16 bits a channel were reduced to 8.',
    expect.stringContaining('Wide: Its colour profile is not sRGB.'),
  ]);
  expect(await pixel('Wide', 0, 0)).toEqual([...(await sharp(p3, { ignoreIcc: true }).raw().toBuffer())]);
  expect(await pixel('Deep', 0, 0)).toEqual([...DOT.data]);
});

const wide = await encodeBitmap(filledBitmap({ ...ONE_PIXEL, width: 8_193 }, [0, 0, 0, 0]));

test.for<[string, Uint8Array]>([
  ['not a zip', Buffer.from('8BPS')],
  ['no stack.xml', zipSync({ 'dot.png': dot })],
  ['(stack.xml) is damaged', fileOf(image(layer('A')).slice(0, -16))],
  ['has no size', fileOf('<image w="-1"><stack/></image>')],
  ['at most 4,096 pixels a side', fileOf('<image w="1" h="4097"><stack/></image>')],
  ['“A” is missing', fileOf(image(layer('A', '', 'gone.png')))],
  ['points outside', fileOf(image(layer('A', '', '../dot.png')))],
  ['pixels of “A” are damaged', fileOf(image(layer('A')), { 'dot.png': dot.subarray(0, -20) })],
  ['“B” is 8,193 × 1 pixels', fileOf(image(layer('B', '', 'wide.png') + layer('A')), { 'wide.png': wide })],
  ['millions of pixels', fileOf(image(layer('A', 'x="1e9"')))],
  ['more than 256 layers', fileOf(image(layer('A').repeat(257)))],
  ['more than 16 deep', fileOf(image('<stack>'.repeat(17) + '</stack>'.repeat(17)))],
])('a file is refused: %s', async ([message, file]) => {
  expect(await refusal(readOpenRaster, file)).toContain(message);
});
