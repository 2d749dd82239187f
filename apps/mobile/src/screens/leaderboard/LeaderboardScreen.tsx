import { useProfile } from '@/hooks/profile/useProfile';
import { Rankings } from './components/Rankings';
import { SignInInvitation } from './components/SignInInvitation';

export function LeaderboardScreen() {
  const { remoteUserId } = useProfile();
  return remoteUserId === null ? <SignInInvitation /> : <Rankings key={remoteUserId} />;
}
