import { Button, ConfirmDialog, ListGroup, SectionHeader, Text } from '@repless/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { removeSession } from '@/application/history/progress';
import type { Session } from '@/domain/history/session';
import { useOperation } from '@/hooks/app/useOperation';
import { useRecentSessions } from '@/hooks/history/useHistory';
import { SessionRow } from './SessionRow';

const PAGE_SIZE = 10;

type RecentSessionsProps = { sessionCount: number };

export function RecentSessions({ sessionCount }: RecentSessionsProps) {
  const { t } = useTranslation();
  const runOperation = useOperation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [sessionToDelete, setSessionToDelete] = useState<Session | null>(null);
  const items = useRecentSessions(limit);

  return (
    <>
      <SectionHeader title={t('progress.recentSessions')} />
      <ListGroup>
        {items.map(item => (
          <SessionRow
            key={item.session.id}
            {...item}
            onDelete={() => setSessionToDelete(item.session)}
          />
        ))}
      </ListGroup>
      {sessionCount > limit && (
        <Button
          label={t('progress.showMore')}
          variant="secondary"
          size="medium"
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
      <Text aria-hidden variant="caption" tone="muted" className="text-center">
        {t('progress.swipeHint')}
      </Text>
      {sessionToDelete && (
        <ConfirmDialog
          title={t('progress.deleteTitle')}
          message={t('progress.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            setSessionToDelete(null);
            runOperation(context => removeSession(context, sessionToDelete));
          }}
          onCancel={() => setSessionToDelete(null)}
        />
      )}
    </>
  );
}
