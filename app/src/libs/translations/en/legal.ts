export const legal = {
  rulesTitle: 'Programme rules',
  rules: [
    {
      heading: 'Joining',
      text: 'The programme is run by {{companyName}}. Joining is free, with one card for each person. The card is for you alone.',
    },
    {
      heading: 'Points',
      text: 'You earn one point for every {{pointPrice}} paid for goods when your card is used at the checkout. Deposits earn none, and what is left over counts towards your next point. A refund takes its points back.',
    },
    {
      heading: 'Vouchers and gifts',
      text: 'Every {{pointsPerVoucher}} points become a {{voucherValue}} voucher that lasts {{voucherValidityDays}} days. A reward is used once, by the end of its date, and can’t be exchanged for cash.',
    },
    {
      heading: 'Member prices',
      text: 'An offer applies in the stores and on the dates shown, while stocks last.',
    },
    {
      heading: 'Leaving',
      text: 'You can leave at any time, and your points and rewards end with your account. We may block a card that is misused.',
    },
  ],
  askInStore: 'Ask {{companyName}} in any store.',
  askByEmail: 'Ask {{companyName}} at {{contactEmail}}, or in any store.',
  privacyTitle: 'Privacy notice',
  privacy: [
    {
      heading: 'What we keep',
      text: '{{companyName}} keeps your e-mail address, first name, postcode and choices, with your receipts, points, rewards, entries, favourites and shopping list. We need them to run the programme you joined. We don’t sell them, and the app has no adverts or trackers.',
    },
    {
      heading: 'Your location',
      text: 'If you allow it, your phone uses its position to find the nearest store. The position stays on your phone and is not stored.',
    },
    {
      heading: 'E-mail',
      text: 'We send sign-in codes and messages about your account. We send news and offers only if you ask for them. Stop them in Profile, or with the link in any such e-mail.',
    },
    {
      heading: 'Seeing and changing your data',
      text: 'In Profile you can correct your details and download everything we hold about you.',
    },
    {
      heading: 'Deleting your data',
      text: 'We keep your data while you’re a member. Delete your account in Profile, or at {{deletionUrl}}. Your card stops at once, and your data is erased within {{purgeDays}} days. The public record of a draw keeps ticket numbers, with nothing that links them to you.',
    },
    {
      heading: 'Questions and complaints',
      text: '{{contactAdvice}} You can also complain to the data protection authority of your country.',
    },
  ],
};
