import { writeFile } from 'node:fs/promises';
import { packFilm, SAMPLE_FILM } from './film-file.ts';
import { aPassingLight } from './shots/a-passing-light.ts';
import { nightLight } from './shots/night-light.ts';
import { theChase } from './shots/the-chase.ts';
import { playSoundtrack } from './sound/score.ts';

const shots = [await aPassingLight(), await theChase(), await nightLight()];
const film = packFilm({ title: 'Night Light', width: 1280, height: 720 }, playSoundtrack(264), shots);
await writeFile(SAMPLE_FILM, film);
