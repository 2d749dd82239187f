import { useState } from 'react';
import type { RootScreenProps } from '@/types/navigation';
import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (!isCodeSent)
    return (
      <EmailStep
        defaultEmail={email}
        onCodeSent={recipient => {
          setEmail(recipient);
          setIsCodeSent(true);
        }}
        onBack={() => navigation.goBack()}
      />
    );
  return (
    <CodeStep
      email={email}
      onSignedIn={({ needsDisplayName }) => {
        navigation.popTo('Tabs', { screen: 'Leaderboard' });
        if (needsDisplayName) navigation.navigate('LeaderboardProfile');
      }}
      onBack={() => setIsCodeSent(false)}
    />
  );
}
