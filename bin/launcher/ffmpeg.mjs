import { condaProgram, fetchedProgram } from './conda-program.mjs';
import { findOnPath, IS_WINDOWS } from './places.mjs';
import { Failure, Interruption, say } from './report.mjs';

const FFMPEG = {
  title: 'ffmpeg',
  spec: 'ffmpeg=*=gpl*',
  folder: 'ffmpeg',
  program: IS_WINDOWS ? 'Library/bin/ffmpeg.exe' : 'bin/ffmpeg',
  advice:
    'Sound and video need ffmpeg: install it (`sudo apt-get install ffmpeg`, `brew install ffmpeg` or `winget install ffmpeg`)',
};

/**
 * The one that PEGBAR_FFMPEG names, or one on PATH, or one that was fetched earlier.
 * @returns {string | undefined}
 */
export function findFfmpeg(env) {
  return env.PEGBAR_FFMPEG || findOnPath('ffmpeg', env) || fetchedProgram(FFMPEG, env);
}

export async function ensureFfmpeg(env) {
  return findFfmpeg(env) ?? (await condaProgram(FFMPEG, env));
}

/** The server's setting for it. Without ffmpeg the server still starts, and this says what is missing. */
export async function ffmpegSetting(env) {
  try {
    return { PEGBAR_FFMPEG: await ensureFfmpeg(env) };
  } catch (error) {
    if (!(error instanceof Failure) || error instanceof Interruption) throw error;
    say(error.message);
    return {};
  }
}
