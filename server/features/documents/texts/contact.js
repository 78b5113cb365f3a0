export function buildContactDocument(contactEmail) {
  return {
    summary: `Write to ${contactEmail}, and include your handle if you have one. We never ask for your sign-in code.`,
    sections: [
      {
        heading: 'A post or a member',
        paragraphs: [
          'The quickest way is Report, in the menu of the post or profile. It goes straight to the moderators. If a post uses your work without permission, send us its link.',
        ],
      },
      {
        heading: 'A hidden post or a suspension',
        paragraphs: [
          'Tell us why you think the decision was wrong. Both can be undone.',
        ],
      },
      {
        heading: 'A missing or wrong fragrance',
        paragraphs: [
          'Add a missing fragrance to your Vault yourself, and choose to suggest it for the library. For a mistake in an entry, send us its name and the correction.',
        ],
      },
      {
        heading: 'Pro and billing',
        paragraphs: [
          'The App Store or Google Play handles payments, cancellations and refunds. If you’ve paid and Pro isn’t on, restore your purchase in Settings.',
        ],
      },
    ],
  };
}
