import { Notice } from '@repless/ui';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useErrorMessage } from '@/hooks/account/useErrorMessage';

type RequestErrorNoticeProps = { error: Error | null };

export function RequestErrorNotice({ error }: RequestErrorNoticeProps) {
  const message = useErrorMessage(error);
  return message === undefined ? null : <Notice icon={CircleAlert} message={message} isError />;
}
