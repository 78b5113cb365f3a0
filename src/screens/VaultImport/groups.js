/** The review's sections, in order, keyed by a draft's `group`. */
const GROUPS = {
  doubtful: {
    tab: 'check',
    title: 'Choose a match',
    description: 'These are left out until you choose.',
  },
  unreadable: {
    tab: 'check',
    title: 'Check the details',
    description: 'A cell couldn’t be read. Tap a row to fix it.',
  },
  private: {
    tab: 'check',
    title: 'Not in the library',
    description:
      'Added as written, and only you see them. Tap a row to search.',
  },
  assumed: {
    tab: 'check',
    title: 'Which concentration?',
    description: 'The sheet doesn’t say, so the best-known one is chosen.',
  },
  matched: {
    tab: 'ready',
    title: 'Found in the library',
    description: 'Tap a row to change it.',
  },
  duplicate: {
    tab: 'leftOut',
    title: 'Already in your Vault',
    description: 'Tick a row to add another bottle of it.',
  },
  unusable: {
    tab: 'leftOut',
    title: 'Can’t be imported',
    description: 'Fix these in your sheet and import it again.',
  },
};

const TAB_LABELS = {check: 'To check', ready: 'Ready', leftOut: 'Left out'};

/** The tabs that have drafts, as `SegmentedTabs` takes them. */
export function listTabs(drafts) {
  return Object.entries(TAB_LABELS).flatMap(([key, label]) => {
    const count = drafts.filter(({group}) => GROUPS[group].tab === key).length;
    return count > 0 ? [{key, label: `${label} ${count}`}] : [];
  });
}

/** One tab's drafts, each group after an item that has `isHeader`. */
export function listTabItems(drafts, tabKey) {
  return Object.entries(GROUPS)
    .filter(([, {tab}]) => tab === tabKey)
    .flatMap(([id, header]) => {
      const groupDrafts = drafts.filter(({group}) => group === id);
      return groupDrafts.length > 0
        ? [{id, isHeader: true, drafts: groupDrafts, ...header}, ...groupDrafts]
        : [];
    });
}
