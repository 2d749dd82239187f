import { DarkScope, Screen } from '@repless/ui';
import { StatusBar } from 'expo-status-bar';
import { CountdownRing } from './components/CountdownRing';
import { PhaseReadout } from './components/PhaseReadout';
import { PlayerControls } from './components/PlayerControls';
import { PlayerHeader } from './components/PlayerHeader';
import { UpcomingCard } from './components/UpcomingCard';

export function PlayerScreen() {
  return (
    <DarkScope>
      <StatusBar style="light" />
      <Screen header={<PlayerHeader />} footer={<PlayerControls />}>
        <CountdownRing />
        <PhaseReadout />
        <UpcomingCard />
      </Screen>
    </DarkScope>
  );
}
