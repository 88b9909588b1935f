// Switches for the stand-ins. They are read on each use, so a change applies
// without a reload.

export function getFlag(name, defaultValue) {
  return localStorage.getItem(`flag:${name}`) ?? defaultValue;
}

export function setFlag(name, value) {
  localStorage.setItem(`flag:${name}`, value);
}

/** Each simulated device, selected with ?device=name, has its own storage. */
export const DEVICE_NAME =
  new URLSearchParams(location.search).get('device') ?? 'default';
