export function buildPolicyDocument(contactEmail) {
  return {
    summary:
      'Spritzfolk is a place to talk about fragrance. These rules cover posts, replies, photos, videos and profiles.',
    sections: [
      {
        heading: 'No sales or swaps',
        paragraphs: [
          'Don’t offer or ask for bottles, decants, samples or splits, whether for money or in exchange, and don’t send people elsewhere to arrange it. Saying what you paid, or where you found a good price, is fine.',
        ],
      },
      {
        heading: 'Dupes are welcome, counterfeits aren’t',
        paragraphs: [
          'A dupe is sold under its own name. A counterfeit pretends to be another house’s product. You can help people spot a fake, but don’t promote one or say where to buy it.',
        ],
      },
      {
        heading: 'Judge the scent, not the person',
        paragraphs: [
          'Dislike any fragrance as loudly as you want. We don’t tolerate insults, threats, bullying or hate, or posting someone’s private information.',
        ],
      },
      {
        heading: 'Keep it fit for everyone',
        paragraphs: [
          'No sexual content, graphic violence or anything illegal. Content that sexualises or endangers a child is never allowed. Post only words, photos and videos that you have the right to share.',
        ],
      },
      {
        heading: 'No spam or scams',
        paragraphs: [
          'Don’t flood the feed or a tag, post misleading links, or use extra accounts to lift a post. If a brand paid you or gave you the bottle, say so in the post.',
        ],
      },
      {
        heading: 'Be yourself',
        paragraphs: [
          'A nickname is fine. Posing as another person, a fragrance house or Spritzfolk staff isn’t. Only moderators can give an account the Official badge.',
        ],
      },
      {
        heading: 'If you see a problem',
        bullets: [
          'Report a post or an account from its menu. The member isn’t told who reported them.',
          'Block a member from the same menu. You stop seeing each other in the app, and any follows between you end.',
        ],
      },
      {
        heading: 'What moderators do',
        bullets: [
          'Hide a post that breaks these rules. Its author still sees it on their profile, with the reason.',
          'Suspend an account for a serious or repeated breach. The member can’t sign in, and their profile and posts are hidden.',
          `Undo either one. If you think we got it wrong, write to ${contactEmail} with your handle.`,
        ],
      },
    ],
  };
}
