export function buildDeletionDocument(contactEmail) {
  return {
    summary:
      'You can delete your Spritzfolk account at any time. It can’t be undone.',
    sections: [
      {
        heading: 'Before you start',
        bullets: [
          'Cancel Pro in the App Store or Google Play. Deleting your account doesn’t stop the store from billing you.',
          'Export your Vault if you want to keep your bottles and wears.',
        ],
      },
      {
        heading: 'In the app',
        paragraphs: [
          'Open Profile, then Settings, then Delete account, and confirm.',
        ],
      },
      {
        heading: 'Without the app',
        paragraphs: [
          `If you no longer have the app or can’t sign in, write to ${contactEmail} from your account’s e-mail address and ask us to delete it.`,
        ],
      },
      {
        heading: 'What is deleted',
        paragraphs: [
          'Your profile and posts are hidden at once, and you’re signed out everywhere. Within 30 days we erase your e-mail address, profile, posts, photos, videos, Vault, likes, bookmarks and follows, and disconnect Sign in with Apple.',
        ],
      },
      {
        heading: 'What remains',
        bullets: [
          'Other members’ replies to your posts, under “Post unavailable”.',
          'Reports you sent and entries in the moderators’ log, no longer linked to your name.',
          'The record of a Pro purchase, no longer linked to you. You can restore it to a new account.',
        ],
      },
    ],
  };
}
