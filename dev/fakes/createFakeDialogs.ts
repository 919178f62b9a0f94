export interface SystemDialog {
  title: string;
  message?: string;
  /** The accepting choice comes first. */
  choices: string[];
}

type DialogPresenter = (dialog: SystemDialog) => Promise<string> | string;

/** Android's own dialogs and settings screens. With no presenter, the user takes the first choice. */
export function createFakeDialogs() {
  const shownDialogs: SystemDialog[] = [];
  const queuedChoices: string[] = [];
  let presentDialog: DialogPresenter = dialog => dialog.choices[0] ?? '';

  return {
    getShownDialogs: () => shownDialogs,

    /** Answers the next dialog with `choice`. */
    queueChoice(choice: string) {
      queuedChoices.push(choice);
    },

    setPresenter(presenter: DialogPresenter) {
      presentDialog = presenter;
    },

    async showDialog(dialog: SystemDialog): Promise<string> {
      shownDialogs.push(dialog);
      return queuedChoices.shift() ?? presentDialog(dialog);
    },
  };
}

export type FakeDialogs = ReturnType<typeof createFakeDialogs>;
