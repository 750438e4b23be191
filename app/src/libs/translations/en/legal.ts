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
  privacyTitle: 'Privacy notice',
  privacy: [
    {
      heading: 'What we keep',
      text: '{{companyName}} keeps your e-mail address, first name and choices, and what you do with your card and in the app. We use them to run the programme, and we don’t sell them.',
    },
    {
      heading: 'Your location',
      text: 'If you allow it, your position is used to find the nearest store. It is not stored.',
    },
    {
      heading: 'E-mail',
      text: 'We send sign-in codes and messages about your account. We send news and offers only if you ask for them.',
    },
  ],
};
