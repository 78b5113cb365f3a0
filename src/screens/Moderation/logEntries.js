// `describe` takes the name of the member whom the action was about.
const ACTIONS = {
  hide_post: {
    icon: 'eye-off-outline',
    describe: member => `Hid a post by ${member}`,
  },
  restore_post: {
    icon: 'eye-outline',
    describe: member => `Restored a post by ${member}`,
  },
  dismiss_reports: {
    icon: 'flag-off-outline',
    describe: member => `Dismissed reports about ${member}`,
  },
  suspend_member: {
    icon: 'account-cancel-outline',
    describe: member => `Suspended ${member}`,
  },
  reinstate_member: {
    icon: 'account-check-outline',
    describe: member => `Reinstated ${member}`,
  },
  set_official: {
    icon: 'check-decagram-outline',
    describe: member => `Gave ${member} the Official badge`,
  },
  unset_official: {
    icon: 'decagram-outline',
    describe: member => `Removed the Official badge from ${member}`,
  },
  grant_moderator: {
    icon: 'shield-check-outline',
    describe: member => `Made ${member} a moderator`,
    isByOperator: true,
  },
  revoke_moderator: {
    icon: 'shield-off-outline',
    describe: member => `Removed ${member} as a moderator`,
    isByOperator: true,
  },
  add_fragrance: {icon: 'plus', describe: () => 'Added a fragrance'},
  edit_fragrance: {
    icon: 'pencil-outline',
    describe: () => 'Edited a fragrance',
  },
  retire_fragrance: {
    icon: 'archive-outline',
    describe: () => 'Retired a fragrance',
  },
  restore_fragrance: {
    icon: 'archive-arrow-up-outline',
    describe: () => 'Returned a fragrance to the library',
  },
  merge_fragrances: {icon: 'call-merge', describe: () => 'Merged a duplicate'},
  approve_suggestion: {icon: 'check', describe: () => 'Approved a suggestion'},
  decline_suggestion: {icon: 'close', describe: () => 'Declined a suggestion'},
};

function formatMemberName(handle) {
  return handle ? `@${handle}` : 'a former member';
}

/** Returns `{icon, summary, actorName}` for an entry of the moderation log. */
export function describeLogEntry({action, moderatorHandle, userHandle}) {
  const {icon, describe, isByOperator} = ACTIONS[action];
  return {
    icon,
    summary: describe(formatMemberName(userHandle)),
    actorName: isByOperator
      ? 'the operator'
      : formatMemberName(moderatorHandle),
  };
}
