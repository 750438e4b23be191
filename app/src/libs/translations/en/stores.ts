export const stores = {
  chooseStore: 'Choose my store',
  changeStore: '{{name}}. Change store',
  pickerTitle: 'My store',
  filterLabel: 'Store, city or postcode',
  useLocation: 'Sort by distance',
  locationUnavailable: 'We can’t tell where you are. Search by city or postcode instead.',
  noMatchTitle: 'No store found',
  noMatchMessage: 'Try the name of a larger town nearby.',
  distance: '{{distance}} km',
  openUntil: 'Open until {{time}}',
  opensAt: 'Opens at {{time}}',
  closedToday: 'Closed today',
};
