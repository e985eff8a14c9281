import { useSession } from '@/session/useSession';

import { OwnReports } from '../components/OwnReports';
import { SignInInvitation } from '../components/SignInInvitation';
import { Triage } from '../components/triage/Triage';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';

export function ReportsScreen() {
  const { isStaff, isCitizen } = useSession();
  useRefetchOnFocus();

  if (isStaff) return <Triage />;
  return isCitizen ? <OwnReports /> : <SignInInvitation />;
}
