export function buildPrivacyDocument(contactEmail) {
  return {
    summary:
      'We keep what the app needs to work. Spritzfolk has no adverts and no trackers, and we don’t sell your data.',
    sections: [
      {
        heading: 'What we keep, and why',
        bullets: [
          'To sign you in: your e-mail address and, if you use Apple, the identifier and token that Apple gives us.',
          'To run the community: your profile, posts, photos, videos, likes, bookmarks, follows, blocks and notifications.',
          'To sync your Vault: your bottles, prices, notes, wears, private fragrances and daily collection value.',
          'To unlock Pro: the store’s record of your subscription. We never see your payment details.',
          'To send notifications: your device’s push token and your notification settings.',
          'To keep members safe: the reports you send, reports about you, and what moderators did.',
          'To find faults and limit abuse: a log of the kinds of request your account makes, and short-lived counts of sign-in attempts by e-mail and IP address.',
        ],
      },
      {
        heading: 'What others can see',
        paragraphs: [
          'Your profile and posts are public: anyone with the link can open their share pages, even without an account. Members can see your reposts and follows, and authors see who liked their posts.',
          'Your e-mail address, Vault, bookmarks and list of blocked members aren’t shown to other members or to moderators. If you suggest a fragrance for the library, moderators see its details but not who suggested it.',
        ],
      },
      {
        heading: 'Photos and the camera',
        paragraphs: [
          'The app uses the camera and your photos only when you choose to. We remove location and camera details from photos and videos before we publish them.',
          'A label photo is read on our own server and isn’t kept. We briefly keep which fragrances it matched, and we count the free scans you use.',
        ],
      },
      {
        heading: 'Who else handles your data',
        bullets: [
          'The services that host our server and deliver our sign-in e-mails.',
          'Apple, if you sign in with Apple.',
          'Apple or Google, to confirm a subscription or deliver a notification.',
        ],
      },
      {
        heading: 'On your phone',
        paragraphs: [
          'The app stores your session, recent feeds, drafts and Vault on your phone, so that it works offline.',
        ],
      },
      {
        heading: 'Your choices',
        paragraphs: ['We keep your data until you delete it or your account.'],
        bullets: [
          'Edit your profile or delete a post at any time.',
          'Export your bottles and wears from the Vault, with or without Pro.',
          'Delete your account in Settings. It’s hidden at once and erased within 30 days.',
          `Write to ${contactEmail} with any other request about your data.`,
        ],
      },
    ],
  };
}
