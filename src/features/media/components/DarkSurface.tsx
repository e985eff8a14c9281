import { vars } from 'nativewind';
import { View, type ViewProps } from 'react-native';

import { getCssVariables } from '@/theme/cssVariables';
import { ColorSchemeContext } from '@/theme/useTheme';

const darkVariables = vars(getCssVariables('dark'));

/** A black area for pictures, whose content uses the dark theme whatever the app's theme is. */
export function DarkSurface({ className = '', style, ...props }: ViewProps) {
  return (
    <ColorSchemeContext value="dark">
      <View className={`bg-black ${className}`} style={[darkVariables, style]} {...props} />
    </ColorSchemeContext>
  );
}
