import { graphics, pixelAt } from '@pegbar/render/testing';
import type { Point } from '../browser/support/paths.ts';
import { until, type WebKit } from './browser.ts';

const ELEMENT = 'element-6066-11e4-a52e-4f735466cecf';
const ENTER = '\uE007';

type Element = Record<typeof ELEMENT, string>;
const pathOf = (element: Element) => `/element/${element[ELEMENT]}`;

const named = (name: string) =>
  `//*[@aria-label="${name}" or ((@role="button" or @role="menuitem") and normalize-space()="${name}")]`;

const KEEP_ERRORS = `
  window.errors = [];
  addEventListener('error', ({ message }) => errors.push(message));
  addEventListener('unhandledrejection', ({ reason }) => errors.push(String(reason)));
  const log = console.error;
  console.error = (...parts) => (errors.push(parts.join(' ')), log(...parts));`;

/** A page as a person meets it: controls by their names, and colours as they are on the screen. */
export function pageOf({ send }: WebKit) {
  const run = (script: string, ...args: object[]) => send('POST', '/execute/sync', { script, args });
  const errors: string[] = [];

  /** Screens that were left stay in the page, hidden. */
  const find = (xpath: string): Promise<Element> =>
    until(xpath, async () => {
      for (const found of await send('POST', '/elements', { using: 'xpath', value: xpath })) {
        if (await run('return arguments[0].checkVisibility()', found)) return found;
      }
      return undefined;
    });

  async function collectErrors(): Promise<string[]> {
    errors.push(...(await run('return window.errors?.splice(0) ?? []')));
    return errors;
  }

  const screenshot = async () => Buffer.from(await send('GET', '/screenshot'), 'base64');

  return {
    screenshot,
    /** WebDriver can run nothing before a page's own scripts, so those of its first moments are missed. */
    errors: collectErrors,
    async open(url: string): Promise<void> {
      await collectErrors();
      await send('POST', '/url', { url });
      await run(KEEP_ERRORS);
    },
    url: (): Promise<string> => send('GET', '/url'),
    see: (name: string) => find(named(name)),
    read: (text: string) => find(`//*[normalize-space()="${text}"]`),
    press: (name: string) =>
      until(`a press on ${name}`, async () => {
        await send('POST', `${pathOf(await find(named(name)))}/click`, {});
        return true;
      }),
    /** Types over what is selected, and presses Enter. */
    async enter(label: string, text: string): Promise<void> {
      const field = pathOf(await find(`//*[self::input or self::textarea][@aria-label="${label}"]`));
      await send('POST', `${field}/click`, {});
      await run('document.activeElement.select()');
      await send('POST', `${field}/value`, { text: text + ENTER });
    },
    async middleOf(xpath: string): Promise<Point> {
      const { x, y, width, height } = await run(
        'return arguments[0].getBoundingClientRect().toJSON()',
        await find(xpath),
      );
      return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
    },
    async drag([start, ...rest]: Point[]): Promise<void> {
      const to = ({ x, y }: Point) => ({ type: 'pointerMove', x: Math.round(x), y: Math.round(y) });
      const actions = [
        to(start!),
        { type: 'pointerDown', button: 0 },
        ...rest.map(to),
        { type: 'pointerUp', button: 0 },
      ];
      const mouse = { type: 'pointer', id: 'mouse', parameters: { pointerType: 'mouse' }, actions };
      await send('POST', '/actions', { actions: [mouse] });
    },
    /** `within` is for pictures that were JPEGs. */
    seeColors: (wanted: [Point, number[]][], within = 0) =>
      until(`the colours ${JSON.stringify(wanted)}`, async () => {
        const image = await graphics.decodeImage(await screenshot());
        const isThere = wanted.every(([{ x, y }, color]) => {
          const shown = pixelAt(image, x, y);
          return color.every((value, channel) => Math.abs(value - shown[channel]!) <= within);
        });
        image.dispose();
        return isThere;
      }),
  };
}

export type Page = ReturnType<typeof pageOf>;
