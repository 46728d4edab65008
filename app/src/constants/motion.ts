/** Every fade and slide of the interface takes this long. */
export const MOTION_MS = 150
