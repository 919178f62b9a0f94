import { useEffect, useState } from 'react';
import type { SystemDialog } from '../../fakes/createFakeDialogs';
import { usePreview } from '../usePreview';

type PendingDialog = SystemDialog & { resolveChoice(choice: string): void };

export function SystemDialogHost() {
  const { phone, resumeApp } = usePreview();
  const [[dialog], setDialogs] = useState<PendingDialog[]>([]);

  useEffect(() => {
    phone.dialogs.setPresenter(
      request =>
        new Promise(resolveChoice =>
          setDialogs(dialogs => [...dialogs, { ...request, resolveChoice }]),
        ),
    );
  }, [phone]);

  if (!dialog) return null;

  function handleChoice(choice: string) {
    setDialogs(dialogs => dialogs.slice(1));
    dialog?.resolveChoice(choice);
    // The app resumes after the fake has applied the choice.
    setTimeout(resumeApp);
  }

  return (
    <div className="system-dialog-scrim">
      <div role="alertdialog" aria-label={dialog.title} className="system-dialog">
        <h2>{dialog.title}</h2>
        {dialog.message && <p>{dialog.message}</p>}
        {dialog.choices.map((choice, index) => (
          <button key={index} onClick={() => handleChoice(choice)}>
            {choice}
          </button>
        ))}
      </div>
    </div>
  );
}
