import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/form/FormScreen';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { usePushPermission } from '@/features/alerts/hooks/usePushPermission';
import { useOpenTab } from '@/navigation/hooks';
import { editReport, enqueueReport, useDraft, useIsOnline, type ReportItem } from '@/offline';

import { useNearbyPrompt } from '../../hooks/useNearbyPrompt';
import {
  MAX_DESCRIPTION_LENGTH,
  useReportForm,
  type ReportFormValues,
} from '../../hooks/useReportForm';
import { CategoryField } from './CategoryField';
import { DraftNotice } from './DraftNotice';
import { NearbySheet } from './NearbySheet';
import { ReportLocationField } from './ReportLocationField';
import { ReportPhotosField } from './ReportPhotosField';

type ReportEditorProps = {
  /** A queued report to edit. Without one, the form is a new report with a saved draft. */
  item?: ReportItem;
  onDiscardDraft: () => void;
};

export function ReportEditor({ item, onDiscardDraft }: ReportEditorProps) {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const isOnline = useIsOnline();
  const { requestPermission } = usePushPermission();
  const form = useReportForm(item);
  const draft = useDraft('report', form, { enabled: !item });
  const { askAboutNearbyReports, sheetProps } = useNearbyPrompt();
  const title = t(item ? 'form.editTitle' : 'form.title');

  async function sendReport({ photos, ...fields }: ReportFormValues) {
    const answer = await askAboutNearbyReports({ ...item?.values, ...fields });
    if (!answer) return;
    const values = { ...fields, duplicate_of_id: answer.duplicateOfId };
    if (item) {
      await editReport(item.id, values, photos);
      navigation.goBack();
    } else {
      await draft.commit((draftKey) => enqueueReport(values, photos, draftKey));
      openTab('Reports');
      void requestPermission();
    }
    if (!isOnline) showToast(t('form.queued'), 'info');
  }

  // The location field asks for GPS when it mounts, unless the draft already has a pin.
  if (!draft.isLoaded) return <Screen title={title} />;

  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('form.send')}
      onSubmit={sendReport}
      shouldConfirmDiscard={item !== undefined}
    >
      {draft.isRestored && <DraftNotice onDiscard={() => draft.clear().then(onDiscardDraft)} />}
      <CategoryField control={form.control} />
      <ReportPhotosField control={form.control} />
      <ReportLocationField control={form.control} />
      <TextField
        control={form.control}
        name="description"
        label={t('form.description')}
        placeholder={t('form.descriptionPlaceholder')}
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
      />
      <Text variant="caption" color="muted">
        {t('form.privacy')}
      </Text>
      <NearbySheet {...sheetProps} />
    </FormScreen>
  );
}
