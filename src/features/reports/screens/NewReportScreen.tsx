import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useOpenTab, useScreenParams } from '@/navigation/hooks';
import { useEditedItem } from '@/offline';
import { useSession } from '@/session/useSession';

import { ReportEditor } from '../components/form/ReportEditor';

export function NewReportScreen() {
  const { t } = useTranslation('reports');
  const openTab = useOpenTab();
  const { isCitizen } = useSession();
  const itemId = useScreenParams<'NewReport'>()?.itemId;
  const item = useEditedItem(itemId, 'report');
  const [discardedDraftCount, setDiscardedDraftCount] = useState(0);

  if (!isCitizen || (itemId && !item)) {
    const reason = isCitizen ? 'notQueued' : 'citizensOnly';
    return (
      <Screen title={t(itemId ? 'form.editTitle' : 'form.title')}>
        <EmptyState
          illustration="cone"
          title={t(`form.${reason}.title`)}
          message={t(`form.${reason}.message`)}
          action={{ label: t('form.openReports'), onPress: () => openTab('Reports') }}
        />
      </Screen>
    );
  }
  return (
    <ReportEditor
      key={itemId ?? discardedDraftCount}
      item={item}
      onDiscardDraft={() => setDiscardedDraftCount((count) => count + 1)}
    />
  );
}
