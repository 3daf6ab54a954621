export { FILL_LIMITS, loadFillSettings, type FillSource } from './fill-settings.ts';
export { fillTool } from './fill-tool.ts';
