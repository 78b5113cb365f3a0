/** The policy documents by slug. The server holds their text. */
export const DOCUMENT_TITLES = {
  policy: 'Community policy',
  terms: 'Terms of use',
  privacy: 'Privacy notice',
  contact: 'Contact',
  deletion: 'Deleting your account',
};
