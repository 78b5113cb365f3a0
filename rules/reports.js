export const REPORT_REASONS = {
  spam: 'Spam or a scam',
  selling: 'Selling or swapping',
  counterfeit: 'Promoting counterfeits',
  harassment: 'Harassment or hate',
  explicit: 'Sexual or violent content',
  impersonation: 'Impersonation',
  other: 'Something else',
};

/** The reasons for hiding a post or suspending a member, as the member reads them. */
export const VIOLATIONS = {
  ...REPORT_REASONS,
  other: 'Breaking the community policy',
};
