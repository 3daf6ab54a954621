import { join } from 'node:path';
import { expect, test } from 'vitest';
import { IS_WINDOWS } from '../launcher/places.mjs';
import { scratchFolder } from '../testing/scratch.mjs';
import { findChromium } from './chromium.mjs';
import { chooseSteps } from './test.mjs';

test('all steps run unless some are named, and a single step takes further words', () => {
  expect(chooseSteps([]).names.join(' ')).toBe('format lint types unused unit native bundles browser');
  expect(chooseSteps(['types', 'lint'])).toEqual({ names: ['types', 'lint'], args: [] });
  expect(chooseSteps(['unit', 'timing', '-t', 'lint'])).toEqual({
    names: ['unit'],
    args: ['timing', '-t', 'lint'],
  });
});

test('a step that does not exist is refused, with those that do', () => {
  expect(() => chooseSteps(['untis'])).toThrow('There is no test step "untis": choose from format, lint,');
});

test('the browser is the one named by PEGBAR_CHROMIUM, or else one on PATH', () => {
  const chrome = IS_WINDOWS ? 'chrome.exe' : 'chrome';
  const PATH = scratchFolder({ [chrome]: '', mine: '' });
  expect(findChromium({ PATH })).toBe(join(PATH, chrome));
  expect(findChromium({ PATH, PEGBAR_CHROMIUM: join(PATH, 'mine') })).toBe(join(PATH, 'mine'));
  expect(() => findChromium({ PATH, PEGBAR_CHROMIUM: PATH })).toThrow('which is not a program');
});
