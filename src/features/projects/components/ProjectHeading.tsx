import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Pill } from '@/components/Pill';
import { StatusPill } from '@/components/StatusPill';
import { Text } from '@/components/Text';
import { useIsDesktop } from '@/theme/useIsDesktop';

import type { ProjectDetail } from '../types';

/** The heading does not scroll, so it may cut a longer name. Overview then repeats it whole. */
export const MAX_HEADING_NAME_LENGTH = 50;
/** Below this height, in units of text size, the whole heading would crowd out the tab under it. */
const MIN_FULL_HEADING_HEIGHT = 520;

export function ProjectHeading({
  project,
  action,
}: {
  project: ProjectDetail;
  action?: ReactNode;
}) {
  const { t } = useTranslation(['projects', 'common']);
  const category = t(`common:category.${project.category}`);
  const isDesktop = useIsDesktop();
  const { height, fontScale } = useWindowDimensions();
  // Overview repeats all that the compact heading leaves out.
  const isCompact = height / fontScale < MIN_FULL_HEADING_HEIGHT;
  const isNameLong = project.name.length > MAX_HEADING_NAME_LENGTH;
  return (
    <View
      className={clsx(
        'flex-row items-center gap-6 px-4',
        isDesktop ? 'pb-2 pt-6' : 'pb-0.5 pt-3.5',
      )}
    >
      <View className="flex-1 gap-1.5">
        <View className="flex-row flex-wrap items-center gap-1.5">
          {!isCompact && (
            <Text
              variant="overline"
              maxFontSizeMultiplier={1.3}
              className={clsx('mr-1.5', !isDesktop && 'grow')}
            >
              {project.district ? `${category} · ${project.district}` : category}
            </Text>
          )}
          {!project.published && <Pill label={t('unpublished')} icon="eye-off" />}
          {!isCompact && project.problem_flag && project.status !== 'problematic' && (
            <Pill label={t('flagged')} icon="flag" color="warning" />
          )}
          <StatusPill status={project.status} completedOnTarget={project.completed_on_target} />
        </View>
        <Text
          role="heading"
          variant={isNameLong ? 'heading' : 'title'}
          weight="extrabold"
          numberOfLines={isCompact && isNameLong ? 2 : 3}
          maxFontSizeMultiplier={1.1}
        >
          {project.name}
        </Text>
      </View>
      {action}
    </View>
  );
}
