/** The margin that the planner allows for a change is part of this. */
const TIGHT_CHANGE_SEC = 180

/** `spareSec` is what is left of a change after its walk. */
export const isTightChange = (spareSec: number) => spareSec <= TIGHT_CHANGE_SEC
