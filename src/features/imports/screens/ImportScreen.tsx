import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '@/components/Toast';

import { ResultStep, type ImportOutcome } from '../components/ResultStep';
import { ReviewStep } from '../components/ReviewStep';
import { StartStep } from '../components/StartStep';
import { pickFile } from '../services/pickFile';
import type { PickedFile } from '../types';

const MAX_FILE_BYTES = 10 * 1024 * 1024;

export function ImportScreen() {
  const { t } = useTranslation('imports');
  const [file, setFile] = useState<PickedFile | null>(null);
  const [outcome, setOutcome] = useState<ImportOutcome | null>(null);

  async function chooseFile() {
    const pickedFile = await pickFile().catch(showErrorToast);
    if (!pickedFile) return;
    if (pickedFile.byteCount > MAX_FILE_BYTES) {
      showToast(t('errors.sheet_too_large'), 'error');
      return;
    }
    setFile(pickedFile);
    setOutcome(null);
  }

  if (!file) return <StartStep onChooseFile={chooseFile} />;
  if (outcome) return <ResultStep file={file} outcome={outcome} onChooseFile={chooseFile} />;
  return (
    <ReviewStep key={file.uri} file={file} onChooseFile={chooseFile} onImported={setOutcome} />
  );
}
