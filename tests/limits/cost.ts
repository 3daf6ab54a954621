const MB = 2 ** 20;

/**
 * The processor time that `work` takes in this process, which other programs hardly change, and how far it raises
 * the memory in use. Timers cannot look while the work blocks, so a new peak of the whole process counts too.
 */
export async function costOf(work: () => Promise<unknown>): Promise<{ cpuMs: number; grownMb: number }> {
  const peakSoFar = () => process.resourceUsage().maxRSS * 1024;
  const [cpuBefore, before, peakBefore] = [process.cpuUsage(), process.memoryUsage.rss(), peakSoFar()];
  let most = before;
  const look = () => (most = Math.max(most, process.memoryUsage.rss()));
  const timer = setInterval(look, 10);
  await work().finally(() => clearInterval(timer));
  const { user, system } = process.cpuUsage(cpuBefore);
  const peak = peakSoFar() > peakBefore ? peakSoFar() : look();
  return { cpuMs: Math.round((user + system) / 1_000), grownMb: Math.round((peak - before) / MB) };
}
