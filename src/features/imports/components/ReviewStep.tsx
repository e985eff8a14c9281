import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { DiscardPrompt } from '@/components/form/DiscardPrompt';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Tabs } from '@/components/Tabs';

import { getImportErrorMessage } from '../getImportErrorMessage';
import { useImportPreview } from '../hooks/useImportPreview';
import { groupRows } from '../rowFilters';
import type { ImportOptions, OptionProps, PickedFile } from '../types';
import { ColumnsTab } from './ColumnsTab';
import { ConfirmSheet } from './ConfirmSheet';
import { FileCard } from './FileCard';
import { PreviewError, PreviewProgress } from './PreviewStates';
import type { ImportOutcome } from './ResultStep';
import { RowsTab } from './RowsTab';
import { SheetNotices } from './SheetNotices';

type ReviewStepProps = {
  file: PickedFile;
  onChooseFile: () => void;
  onImported: (outcome: ImportOutcome) => void;
};

export function ReviewStep(props: ReviewStepProps) {
  const { file, onChooseFile } = props;
  const { t } = useTranslation('imports');
  const [options, setOptions] = useState<ImportOptions>({});
  const { preview, uploadedFraction, ...request } = useImportPreview(file, options);

  if (!preview) {
    return (
      <Screen title={t('title')}>
        {request.error ? (
          <PreviewError
            error={request.error}
            onRetry={request.refetch}
            onChooseFile={onChooseFile}
          />
        ) : (
          <PreviewProgress fileName={file.name} uploadedFraction={uploadedFraction} />
        )}
      </Screen>
    );
  }
  return (
    <Review
      {...props}
      {...request}
      preview={preview}
      options={options}
      onChangeOptions={(changes) => setOptions((current) => ({ ...current, ...changes }))}
    />
  );
}

type ReviewProps = ReviewStepProps &
  OptionProps & {
    isFetching: boolean;
    error: unknown;
    refetch: () => void;
  };

function Review({
  file,
  preview,
  options,
  onChangeOptions,
  isFetching,
  error,
  refetch,
  onChooseFile,
  onImported,
}: ReviewProps) {
  const { t } = useTranslation(['imports', 'common']);
  const [tab, setTab] = useState<'rows' | 'columns'>('rows');
  const [isConfirmVisible, setIsConfirmVisible] = useState(false);
  const groups = useMemo(() => groupRows(preview), [preview]);
  const writeCount = groups.create.length + groups.update.length;
  const optionProps = { preview, options, onChangeOptions };

  const importLabel = writeCount ? t('review.import', { count: writeCount }) : t('review.nothing');
  const footer = error ? (
    <>
      <Notice color="danger" message={getImportErrorMessage(error)} />
      <Button icon="refresh" label={t('common:actions.retry')} onPress={refetch} />
    </>
  ) : (
    <Button
      label={isFetching ? t('review.checking') : importLabel}
      isLoading={isFetching}
      disabled={writeCount === 0 && !isFetching}
      onPress={() => setIsConfirmVisible(true)}
    />
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <Tabs
        options={[
          { value: 'rows', label: t('review.rows') },
          { value: 'columns', label: t('review.columns') },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'rows' ? (
        <RowsTab file={file} groups={groups} {...optionProps}>
          <FileCard file={file} onChooseFile={onChooseFile} {...optionProps} />
          <SheetNotices onOpenColumns={() => setTab('columns')} {...optionProps} />
        </RowsTab>
      ) : (
        <ColumnsTab {...optionProps} />
      )}
      <ConfirmSheet
        isVisible={isConfirmVisible}
        file={file}
        preview={preview}
        groups={groups}
        onClose={() => setIsConfirmVisible(false)}
        onOutdated={refetch}
        onImported={(result) => onImported({ result, options: preview.options })}
      />
      <DiscardPrompt hasUnsavedChanges={Object.keys(options).length > 0} />
    </Screen>
  );
}
