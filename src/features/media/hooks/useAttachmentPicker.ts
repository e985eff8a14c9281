import { usePreventRemove, useRoute } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ImagePickerAsset } from 'expo-image-picker';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FIELD_MUTATION_KEY } from '@/components/form/FormScreen';
import { showToast } from '@/components/Toast';
import { getErrorMessage } from '@/i18n/errorMessages';
import type { MediaAttachment } from '@/offline';

import { claimInterruptedPick, trackOpenPicker } from '../services/interruptedPick';
import {
  pickAssets,
  PickerPermissionError,
  takeInterruptedAssets,
  type AssetOrigin,
  type PickRequest,
} from '../services/pickAssets';
import { prepareAttachment } from '../services/prepareAttachment';
import type { MediaKind } from '../types';

export type PickerProblem = { deniedOrigin: AssetOrigin } | { message: string };

type AttachmentPickerOptions = {
  allowedKinds: MediaKind[];
  remainingCount: number;
  limitMessage: string;
  onAdd: (attachments: MediaAttachment[]) => void;
};

/** Picks and prepares files. One refused file does not drop the others. */
export function useAttachmentPicker({
  allowedKinds,
  remainingCount,
  limitMessage,
  onAdd,
}: AttachmentPickerOptions) {
  const { t } = useTranslation('media');
  const route = useRoute();
  const [problem, setProblem] = useState<PickerProblem>();
  // The field's value can change while files are being prepared.
  const onAddRef = useRef(onAdd);
  useEffect(() => {
    onAddRef.current = onAdd;
  });

  const preparation = useMutation({
    mutationKey: FIELD_MUTATION_KEY,
    mutationFn: async (assets: ImagePickerAsset[]) => {
      const attachments: MediaAttachment[] = [];
      // One at a time, since a decoded photo can take 200 MB.
      for (const asset of assets.slice(0, remainingCount)) {
        await prepareAttachment(asset, allowedKinds).then(
          (attachment) => attachments.push(attachment),
          showError,
        );
      }
      if (assets.length > remainingCount) showLimit();
      if (attachments.length > 0) onAddRef.current(attachments);
    },
  });

  // A photo from the camera exists nowhere else until it is in the form's draft.
  usePreventRemove(preparation.isPending, () => showToast(t('picker.preparing'), 'info'));

  function showError(error: unknown) {
    if (error instanceof PickerPermissionError) setProblem({ deniedOrigin: error.origin });
    else setProblem({ message: getErrorMessage(error) });
  }

  function showLimit() {
    setProblem({ message: limitMessage });
  }

  function addAssets(assets: ImagePickerAsset[]) {
    if (assets.length > 0) preparation.mutate(assets);
  }

  async function pickFiles(request: PickRequest) {
    if (remainingCount <= 0) return showLimit();
    setProblem(undefined);
    await trackOpenPicker(route, () => pickAssets(request, remainingCount)).then(
      addAssets,
      showError,
    );
  }

  const recoverInterruptedPick = useEffectEvent(() => {
    if (claimInterruptedPick(route)) takeInterruptedAssets().then(addAssets, showError);
  });
  useEffect(() => recoverInterruptedPick(), []);

  return {
    pickFiles,
    showLimit,
    problem,
    clearProblem: () => setProblem(undefined),
    isPreparing: preparation.isPending,
  };
}
