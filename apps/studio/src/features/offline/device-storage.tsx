export function DeviceStorage() {
  return null;
}
