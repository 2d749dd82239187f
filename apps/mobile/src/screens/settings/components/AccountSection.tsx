import { useNavigation } from '@react-navigation/native';
import { ConfirmDialog, ListGroup, ListRow, SectionHeader } from '@repless/ui';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Trophy from 'lucide-react-native/icons/trophy';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { signOut } from '@/application/account/account';
import { DeleteAccountDialog } from '@/components/account/DeleteAccountDialog';
import { useOperation } from '@/hooks/app/useOperation';
import { useProfile } from '@/hooks/profile/useProfile';

function SignedInRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runOperation = useOperation();
  const { displayName } = useProfile();
  const [openDialog, setOpenDialog] = useState<'signOut' | 'delete' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  return (
    <>
      <ListGroup>
        <ListRow
          icon={Trophy}
          label={t('leaderboardProfile.title')}
          value={displayName ?? t('name.none')}
          onPress={() => navigation.navigate('LeaderboardProfile')}
        />
        <ListRow
          icon={LogOut}
          label={t('account.signOut')}
          hasChevron={false}
          onPress={() => setOpenDialog('signOut')}
        />
        <ListRow
          icon={UserX}
          label={t('account.delete')}
          isDestructive
          hasChevron={false}
          onPress={() => setOpenDialog('delete')}
        />
      </ListGroup>
      {openDialog === 'signOut' && (
        <ConfirmDialog
          title={t('account.signOutTitle')}
          message={t('account.signOutMessage')}
          confirmLabel={t('account.signOut')}
          isDestructive={false}
          onConfirm={() => {
            closeDialog();
            runOperation(signOut);
          }}
          onCancel={closeDialog}
        />
      )}
      {openDialog === 'delete' && <DeleteAccountDialog onCancel={closeDialog} />}
    </>
  );
}

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { remoteUserId } = useProfile();
  return (
    <>
      <SectionHeader title={t('account.section')} />
      {remoteUserId === null ? (
        <ListGroup>
          <ListRow
            icon={LogIn}
            label={t('account.signIn')}
            description={t('account.signInDescription')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </ListGroup>
      ) : (
        <SignedInRows />
      )}
    </>
  );
}
