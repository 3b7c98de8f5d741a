/** Returns the current instant. Injected so that tests control time. */
export type Clock = () => Date
