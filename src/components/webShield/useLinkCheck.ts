import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import type { CheckedLink } from '../../types/webShield';

/** Each new object starts a check, even if its text is the same. */
type CheckRequest = { text: string } | undefined;

/** Checks `sharedRequest` at once. A check stops when the message is edited or the screen closes. */
export function useLinkCheck(sharedRequest: CheckRequest) {
  const { linkCheck } = useServices();
  const [message, setMessage] = useState(sharedRequest?.text ?? '');
  const [request, setRequest] = useState(sharedRequest);
  const [lastSharedRequest, setLastSharedRequest] = useState(sharedRequest);
  const [links, setLinks] = useState<CheckedLink[] | null>(null);

  // Text can be shared while the screen is open.
  if (sharedRequest && sharedRequest !== lastSharedRequest) {
    setLastSharedRequest(sharedRequest);
    setMessage(sharedRequest.text);
    setRequest(sharedRequest);
  }

  useEffect(() => {
    if (!request) return;
    const controller = new AbortController();
    void linkCheck.checkMessage(request.text, setLinks, controller.signal);
    return () => controller.abort();
  }, [linkCheck, request]);

  return {
    message,
    /** Null before a check, and empty if the message has no link. */
    links: request ? links : null,
    startCheck: () => setRequest({ text: message }),

    editMessage(nextMessage: string) {
      setMessage(nextMessage);
      setRequest(undefined);
      setLinks(null);
    },
  };
}
