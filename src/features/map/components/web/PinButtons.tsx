import { Icon } from '@/components/Icon';

import { useClusterSummary } from '../../hooks/useClusterSummary';
import { PIN_HALO_ALPHA, PIN_SIZES, pinStyles } from '../../pinStyles';
import type { MapPin } from '../../types';
import { ClusterRing } from '../ClusterRing';

const BUTTON_CLASSES = 'flex rounded-full transition-transform hover:scale-110';

interface PinButtonProps {
  pin: MapPin;
  isSelected: boolean;
  onPress: () => void;
}

export function PinButton({ pin, isSelected, onPress }: PinButtonProps) {
  const { color, icon } = pinStyles[pin.status];
  const size = PIN_SIZES[isSelected ? 'selected' : 'regular'];
  return (
    <button
      type="button"
      title={pin.label}
      aria-label={pin.label}
      aria-pressed={isSelected}
      onClick={onPress}
      className={BUTTON_CLASSES}
      // The border widens the touch target, and is the halo of a selected pin.
      style={{
        border: `${(size.box - size.disc) / 2}px solid ${color}${isSelected ? PIN_HALO_ALPHA : '00'}`,
        backgroundColor: color,
        backgroundClip: 'padding-box',
      }}
    >
      <span
        className="flex items-center justify-center rounded-full border-2 border-white"
        style={{ width: size.disc, height: size.disc, boxShadow: '0 1px 3px #0006' }}
      >
        <Icon name={icon} size={size.icon} color="on-accent" />
      </span>
    </button>
  );
}

export function ClusterButton({ pins, onPress }: { pins: MapPin[]; onPress: () => void }) {
  const { segments, label } = useClusterSummary(pins);
  return (
    <button
      type="button"
      title={label}
      aria-label={label}
      onClick={onPress}
      className={BUTTON_CLASSES}
    >
      <ClusterRing pinCount={pins.length} segments={segments} />
    </button>
  );
}
