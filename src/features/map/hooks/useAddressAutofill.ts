import { useEffect, useEffectEvent, useRef } from 'react';

import { useVillagesQuery } from '@/features/region/hooks/useVillagesQuery';

import type { Coordinates } from '../types';
import { useNearestAddress } from './useNearestAddress';

/**
 * Keeps `address` at the village nearest to `placedPin`, the last pin that the user placed.
 * An address that the user wrote is never replaced.
 */
export function useAddressAutofill(
  placedPin: Coordinates | null,
  address: string,
  onChangeAddress: (address: string) => void,
): void {
  const villages = useVillagesQuery().data;
  const suggestion = useNearestAddress(placedPin).address ?? '';
  const lastSuggestionRef = useRef('');

  const applySuggestion = useEffectEvent((newSuggestion: string) => {
    // A restored draft has no last suggestion, but its text still equals a village's address.
    const isSuggested =
      address === lastSuggestionRef.current ||
      villages?.some((village) => village.address === address);
    if (address.trim() !== '' && !isSuggested) return;
    lastSuggestionRef.current = newSuggestion;
    if (newSuggestion !== address) onChangeAddress(newSuggestion);
  });

  useEffect(() => {
    if (placedPin) applySuggestion(suggestion);
  }, [placedPin, suggestion]);
}
