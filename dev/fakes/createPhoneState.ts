export type SavedPhoneState = Record<string, object>;

export type PhoneState = ReturnType<typeof createPhoneState>;

/** Holds the data of every fake, so that the preview can keep the phone across a page reload. */
export function createPhoneState(savedState: SavedPhoneState = {}) {
  const sections: SavedPhoneState = {};
  return {
    /** Returns a mutable object, whose content must be structured-cloneable. */
    defineSection<Section extends object>(name: string, initialValue: Section): Section {
      return (sections[name] = { ...initialValue, ...savedState[name] });
    },
    getSections: () => sections,
  };
}
