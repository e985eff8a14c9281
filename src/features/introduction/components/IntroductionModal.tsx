import { useEffect, useState } from 'react';
import { Modal, Platform } from 'react-native';

import { getLaunchUrl, subscribeToUrls } from '@/navigation/incomingUrls';
import { usePreferences } from '@/session/preferences';

import { Introduction } from './Introduction';

function finishIntroduction() {
  usePreferences.setState({ hasSeenIntroduction: true });
}

/** Covers the phone app until it is finished or skipped. A deep link defers it to the next launch. */
export function IntroductionModal() {
  const hasSeenIntroduction = usePreferences((state) => state.hasSeenIntroduction);
  const [hasDeepLink, setHasDeepLink] = useState(() => getLaunchUrl() !== null);

  useEffect(() => subscribeToUrls(() => setHasDeepLink(true)), []);

  return (
    <Modal
      visible={Platform.OS !== 'web' && !hasSeenIntroduction && !hasDeepLink}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={finishIntroduction}
    >
      <Introduction onFinish={finishIntroduction} />
    </Modal>
  );
}
