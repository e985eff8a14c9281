import { View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { PROGRESS_STEPS, reportStatusStyles } from '../reportStyles';
import type { ReportStatus } from '../types';

/** How far a report is along its usual path. The status pill says the same in words. */
export function StatusSteps({ status }: { status: ReportStatus }) {
  const { colors } = useTheme();
  const currentIndex = PROGRESS_STEPS.indexOf(status);
  return (
    <View aria-hidden className="flex-row gap-1">
      {PROGRESS_STEPS.map((step, index) => (
        <View
          key={step}
          className="h-1 flex-1 rounded-full"
          style={{
            backgroundColor:
              colors[index <= currentIndex ? reportStatusStyles[status].color : 'border'],
          }}
        />
      ))}
    </View>
  );
}
