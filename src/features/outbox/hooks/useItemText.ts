import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { getErrorMessage, getFieldErrorMessage } from '@/i18n/errorMessages';
import { toApiError, useIsOnline, type ItemError, type PendingItem } from '@/offline';
import { formatDate } from '@/utils/dates';
import { formatPercent } from '@/utils/numbers';

function joinParts(...parts: (string | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** The sentences that describe `item` and its state to the user. */
export function useItemText(item: PendingItem, isInsideProject: boolean) {
  const { t } = useTranslation(['outbox', 'common', 'media']);
  const isOnline = useIsOnline();

  function getHeading(): { overline: string; title: string; detail?: string } {
    switch (item.kind) {
      case 'update':
        return {
          overline: t('progressUpdate'),
          title: joinParts(
            formatPercent(item.values.actual_pct),
            !isInsideProject && item.project.name,
          ),
          detail: joinParts(formatDate(item.values.date), item.values.note),
        };
      case 'media': {
        const { kind, source, caption, takenAt } = item.attachment;
        const captureTime = formatDate(takenAt, 'd MMM, HH:mm');
        return {
          overline: joinParts(t(`media:kind.${kind}`), t(`media:source.${source}`)),
          title: isInsideProject ? captureTime : item.project.name,
          detail: caption || (isInsideProject ? undefined : captureTime),
        };
      }
      case 'report':
        return {
          overline: t(`common:category.${item.values.category}`),
          title: item.values.description,
        };
    }
  }

  function explainRefusal(error: ItemError): string {
    if (error.errors.length > 0) return error.errors.map(getFieldErrorMessage).join(' ');
    if (error.code === 'forbidden') return t('explanations.forbidden');
    if (error.code === 'id_conflict') return t('explanations.conflict');
    if (error.code === 'not_found' && item.kind !== 'report')
      return t('explanations.projectNotFound');
    return getErrorMessage(toApiError(error));
  }

  function getExplanation(): string | undefined {
    switch (item.status) {
      case 'sending':
        return undefined;
      case 'queued':
        if (isOnline) return t('explanations.queued');
        return t(Platform.OS === 'web' ? 'explanations.offlineWeb' : 'explanations.offline');
      case 'blocked':
        return t(
          item.kind === 'media' ? 'explanations.blockedMedia' : 'explanations.blockedUpdate',
        );
      case 'retrying':
        return t('explanations.retrying');
      case 'rate_limited':
        return t('explanations.rateLimited', {
          time: formatDate(new Date(item.nextAttemptAt).toISOString(), 'HH:mm'),
        });
      case 'failed':
        return item.error ? explainRefusal(item.error) : undefined;
    }
  }

  return { ...getHeading(), explanation: getExplanation() };
}
