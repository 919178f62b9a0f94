import { LinkCheckForm } from '../../components/webShield/LinkCheckForm';
import { LinkCheckResults } from '../../components/webShield/LinkCheckResults';
import { useLinkCheck } from '../../components/webShield/useLinkCheck';
import { useRouteParams } from '../../navigation/useRouteParams';

export function LinkCheckScreen() {
  const { message, links, editMessage, startCheck } = useLinkCheck(useRouteParams<'LinkCheck'>());

  return links?.length ? (
    <LinkCheckResults
      links={links}
      onRetry={startCheck}
      onCancel={() => editMessage(message)}
      onCheckAnother={() => editMessage('')}
    />
  ) : (
    <LinkCheckForm
      message={message}
      hasNoLinks={links !== null}
      onChangeMessage={editMessage}
      onSubmit={startCheck}
    />
  );
}
