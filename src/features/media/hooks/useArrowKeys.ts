/** A phone has no arrow keys; the gallery is swiped instead. */
export function useArrowKeys(_onStep: (step: -1 | 1) => void): void {}
