import { useController } from 'react-hook-form';

import { LocationField } from '@/features/map/components/LocationField';

import { MAX_ADDRESS_LENGTH, type ReportForm } from '../../hooks/useReportForm';

export function ReportLocationField({ control }: Pick<ReportForm, 'control'>) {
  const { field: lat, fieldState: latState } = useController({ control, name: 'lat' });
  const { field: lng } = useController({ control, name: 'lng' });
  const { field: address, fieldState: addressState } = useController({ control, name: 'address' });

  return (
    <LocationField
      shouldLocateOnMount
      coordinates={
        lat.value === null || lng.value === null ? null : { lat: lat.value, lng: lng.value }
      }
      onChangeCoordinates={(coordinates) => {
        lat.onChange(coordinates.lat);
        lng.onChange(coordinates.lng);
      }}
      error={latState.error?.message}
      address={address.value}
      onChangeAddress={address.onChange}
      addressError={addressState.error?.message}
      addressMaxLength={MAX_ADDRESS_LENGTH}
    />
  );
}
