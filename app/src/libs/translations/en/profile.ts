export const profile = {
  title: 'Profile',
  favouriteStore: 'Favourite store',
  signOut: 'Sign out',
  joinTitle: 'You’re browsing as a guest',
  joinMessage: 'Join for free to get your card, member prices and receipts with tips.',
};
