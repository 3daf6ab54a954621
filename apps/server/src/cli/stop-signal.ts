/** The listeners stay, because one Ctrl+C often arrives twice: from the terminal, and passed on by npm. */
export function stopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}
