import { XMLParser } from 'fast-xml-parser';
import { FormatError } from '../shot-document.ts';

export interface Element {
  readonly tag: string;
  readonly attributes: Readonly<Record<string, string | undefined>>;
  /** As in the file: top first. */
  readonly children: readonly Element[];
}

const ENTITIES = new Map(Object.entries({ amp: '&', lt: '<', gt: '>', quot: '"', apos: "'" }));

function unescaped(text: string): string {
  return text.replace(/&(#x[\da-f]+|#\d+|[a-z]+);/gi, (whole, name: string) =>
    name.startsWith('#') ? String.fromCodePoint(Number(`0${name.slice(1)}`)) : (ENTITIES.get(name) ?? whole),
  );
}

function escaped(text: string): string {
  // A name may hold the last two code points, and XML may not.
  return text.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`).replace(/[\ufffe\uffff]/g, '\ufffd');
}

/** Entities that a file declares are never expanded. */
const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  processEntities: false,
  attributeValueProcessor: (_, value) => unescaped(value),
  maxNestedTags: 1_000,
});

/** The parser keeps an element's children under its tag, and its attributes under `:@`. */
function elementsOf(nodes: unknown): Element[] {
  return (nodes as Record<string, unknown>[]).flatMap(({ ':@': attributes = {}, ...content }) =>
    Object.entries(content)
      .filter(([, children]) => Array.isArray(children))
      .map(([tag, children]) => ({
        tag: tag.toLowerCase(),
        attributes: attributes as Element['attributes'],
        children: elementsOf(children),
      })),
  );
}

/** The `image` element. */
export function parseStackXml(bytes: Uint8Array): Element {
  const encoding = bytes[0] === 0xff ? 'utf-16le' : bytes[0] === 0xfe ? 'utf-16be' : 'utf-8';
  const text = new TextDecoder(encoding).decode(bytes).trim();
  let cause: unknown;
  try {
    const image = elementsOf(parser.parse(text)).find(({ tag }) => tag === 'image');
    // The parser would close whatever a file that was cut short leaves open.
    if (image && /<\/image\s*>/i.test(text)) return image;
  } catch (error) {
    cause = error;
  }
  throw new FormatError("The OpenRaster file's list of layers (stack.xml) is damaged.", { cause });
}

function linesOf({ tag, attributes, children }: Element): string[] {
  const start = [
    tag,
    ...Object.entries(attributes).map(([name, value = '']) => `${name}="${escaped(value)}"`),
  ].join(' ');
  if (children.length === 0) return [`<${start}/>`];
  return [`<${start}>`, ...children.flatMap(linesOf).map((line) => `  ${line}`), `</${tag}>`];
}

export function formatStackXml(image: Element): string {
  return ['<?xml version="1.0" encoding="UTF-8"?>', ...linesOf(image), ''].join('\n');
}
