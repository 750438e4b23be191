import cherryUrl from '@punnet/brand/drawings/fruit-cherry.svg';
import grapeUrl from '@punnet/brand/drawings/fruit-grape.svg';
import lemonUrl from '@punnet/brand/drawings/fruit-lemon.svg';
import orangeUrl from '@punnet/brand/drawings/fruit-orange.svg';
import pearUrl from '@punnet/brand/drawings/fruit-pear.svg';
import strawberryUrl from '@punnet/brand/drawings/fruit-strawberry.svg';
import type { Fruit } from '@punnet/domain/game';

export const fruits: Record<Fruit, { pluralName: string; imageUrl: string }> = {
  cherry: { pluralName: 'cherries', imageUrl: cherryUrl },
  grape: { pluralName: 'grapes', imageUrl: grapeUrl },
  lemon: { pluralName: 'lemons', imageUrl: lemonUrl },
  orange: { pluralName: 'oranges', imageUrl: orangeUrl },
  pear: { pluralName: 'pears', imageUrl: pearUrl },
  strawberry: { pluralName: 'strawberries', imageUrl: strawberryUrl },
};
