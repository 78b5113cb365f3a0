export function buildTermsDocument(contactEmail) {
  return {
    summary:
      'By using Spritzfolk you agree to these terms and to the community policy.',
    sections: [
      {
        heading: 'Your account',
        paragraphs: [
          'You sign in with a code sent to your e-mail address, or with Apple. Keep that mailbox or Apple Account secure, because you’re responsible for what is posted from your account. You must be old enough to agree to these terms where you live.',
        ],
      },
      {
        heading: 'What you post',
        paragraphs: [
          'Your words, photos and videos stay yours. You allow us to store them, resize them, and show them in the app and on their public share pages until you delete them. Other members can repost, quote and link to them.',
          'We don’t tolerate objectionable content or abusive behaviour. Moderators may hide a post or suspend an account that breaks the community policy.',
        ],
      },
      {
        heading: 'Values and matches are estimates',
        bullets: [
          'A Vault value comes from a typical retail price, the bottle’s size and its fill level. It isn’t an appraisal or a resale price.',
          'A match percentage compares two library entries. It doesn’t promise that two fragrances smell alike on you.',
          'The library’s prices, accords and notes can be wrong or out of date. They aren’t ingredient lists, so don’t rely on them for allergies.',
        ],
      },
      {
        heading: 'We don’t sell fragrances',
        paragraphs: [
          'Spritzfolk isn’t a shop or a marketplace. House and fragrance names belong to their owners, and appear only to identify their products. The bottle drawings are our own illustrations.',
          'If you suggest a fragrance for the library, we may edit its details and show them to every member, without your name.',
        ],
      },
      {
        heading: 'Spritzfolk Pro',
        paragraphs: [
          'The feed, posting, following and notifications are free. Pro is an optional monthly or yearly subscription, billed by the App Store or Google Play at the price shown before you buy.',
        ],
        bullets: [
          'It renews automatically until you cancel it in the store’s subscription settings. Cancel at least 24 hours before a period ends to avoid the next charge.',
          'A free trial becomes a paid subscription unless you cancel it in the same way.',
          'Refunds follow the store’s own rules.',
          'When Pro ends, nothing is deleted. Bottles beyond the free limit become read-only, and you can still export them.',
        ],
      },
      {
        heading: 'Leaving',
        paragraphs: [
          'You can delete your account in Settings at any time. Neither deletion nor suspension cancels a store subscription.',
        ],
      },
      {
        heading: 'The service',
        paragraphs: [
          'Spritzfolk is provided as it is. It may change or be unavailable at times, so export your Vault if you want a copy of your own. Nothing here limits the rights that the law gives you.',
          `Send questions about these terms to ${contactEmail}.`,
        ],
      },
    ],
  };
}
