import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from '../launcher/places.mjs';

const LIBRARY_FOLDER = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

/** The licence of each library that one of these files belongs to, as one text. */
export function licencesOf(files) {
  const libraries = new Set(files.flatMap((file) => LIBRARY_FOLDER.exec(file)?.[0] ?? []));
  const sections = [...libraries].map((library) => {
    const read = (name) => readFileSync(join(ROOT, library, name), 'utf8');
    const { name, version, license } = JSON.parse(read('package.json'));
    const texts = readdirSync(join(ROOT, library)).filter((file) =>
      /^(licen[cs]e|copying|notice)/i.test(file),
    );
    return [`${name} ${version} (${license})`, ...texts.map(read)].join('\n\n');
  });
  return sections.toSorted((a, b) => a.localeCompare(b)).join(`\n\n${'-'.repeat(80)}\n\n`);
}
