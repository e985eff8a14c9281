import { Suspense, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ErrorBoundary } from '@/components/ErrorBoundary';
import { Screen, TabScreen } from '@/components/Screen';
import { SignedOutState } from '@/components/ScreenStates';
import { CardListSkeleton, SkeletonGroup } from '@/components/Skeleton';
import { useSession } from '@/session/useSession';

import type { Access } from './screenDefinition';

type ScreenLayoutProps = PropsWithChildren<{ access?: Access; isTab?: boolean }>;

/** Wraps every screen with its access check, loading state and error boundary. */
export function ScreenLayout({ access, isTab = false, children }: ScreenLayoutProps) {
  const { t } = useTranslation();
  const { isSignedIn, isStaff, isAdmin } = useSession();
  const Frame = isTab ? TabScreen : Screen;

  if (access && !{ signedIn: isSignedIn, staff: isStaff, admin: isAdmin }[access]) {
    return (
      <Frame>
        {isSignedIn ? (
          <EmptyState
            illustration="cone"
            title={t('states.forbiddenTitle')}
            message={t('states.forbiddenMessage')}
          />
        ) : (
          <SignedOutState />
        )}
      </Frame>
    );
  }

  const loadingState = (
    <Frame>
      <SkeletonGroup>
        <CardListSkeleton />
      </SkeletonGroup>
    </Frame>
  );
  return (
    <ErrorBoundary frame={Frame}>
      <Suspense fallback={loadingState}>{children}</Suspense>
    </ErrorBoundary>
  );
}
