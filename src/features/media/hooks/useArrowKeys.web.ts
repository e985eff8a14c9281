import { useEffect } from 'react';

export function useArrowKeys(onStep: (step: -1 | 1) => void): void {
  useEffect(() => {
    function handleKeyDown({ key, target }: KeyboardEvent) {
      // A focused video seeks with these keys.
      if (target instanceof HTMLVideoElement) return;
      if (key === 'ArrowLeft') onStep(-1);
      if (key === 'ArrowRight') onStep(1);
    }
    document.addEventListener('keydown', handleKeyDown);
    return () => document.removeEventListener('keydown', handleKeyDown);
  }, [onStep]);
}
