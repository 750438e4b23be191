export const home = {
  greeting: 'Hello, {{firstName}}',
  guestGreeting: 'Welcome to the market',
  points: '{{points}} pts',
  pointsLabel_one: '{{count}} point. Open My Card',
  pointsLabel_other: '{{count}} points. Open My Card',
  offersTitle: 'This week’s offers',
  prizesTitle: 'Play and win',
  joinEyebrow: 'Free to join',
  joinTitle: 'Member prices, new every Monday',
  joinAction: 'Get my card',
};
