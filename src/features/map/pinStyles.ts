import { palettes } from '../../theme/tokens';

// Pins have the same colours in both themes.
const colors = palettes.dark;

/** In the order of a cluster's ring. After a change, run `npx tsx scripts/buildMapPins.ts`. */
export const pinStyles = {
  late: { color: colors['pin-late'], icon: 'alert' },
  problematic: { color: colors['pin-problematic'], icon: 'flag' },
  near_deadline: { color: colors['pin-near-deadline'], icon: 'time' },
  on_track: { color: colors['pin-on-track'], icon: 'trending-up' },
  completed: { color: colors['pin-completed'], icon: 'checkmark' },
  submitted: { color: colors['pin-completed'], icon: 'paper-plane' },
  in_review: { color: colors['pin-problematic'], icon: 'eye' },
  in_progress: { color: colors['pin-near-deadline'], icon: 'hammer' },
  resolved: { color: colors['pin-on-track'], icon: 'checkmark' },
  rejected: { color: colors.muted, icon: 'close' },
} as const;

/** A project status or a report status. */
export type PinStatus = keyof typeof pinStyles;

export const PIN_ICON_COLOR = colors['on-accent'];
export const PIN_SIZES = {
  regular: { box: 44, disc: 30, icon: 16 },
  selected: { box: 56, disc: 40, icon: 22 },
};
/** Alpha of the selected pin's halo, as two hex digits. */
export const PIN_HALO_ALPHA = '4D';
