import { spacing } from '@punnet/brand/tokens';
import type { Suggestion } from '@punnet/domain/draws';
import uniqBy from 'lodash/uniqBy';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DetailSkeleton } from '../../components/Skeleton';
import { DeckEnd } from './DeckEnd';
import { SuggestionCard } from './SuggestionCard';
import { type Choice, SwipeCard } from './SwipeCard';
import type { Basket } from './useBasket';
import { useSuggestions } from './useSuggestions';

const VISIBLE_CARD_COUNT = 3;

interface DeckCard {
  suggestion: Suggestion;
  depth: number;
  choice?: Choice;
}

interface SuggestionDeckProps {
  basket: Basket;
  onBrowse: () => void;
}

export function SuggestionDeck({ basket, onBrowse }: SuggestionDeckProps): ReactNode {
  const suggestions = useSuggestions(basket);
  // A choice takes effect at once. Its card stays mounted to slide out, and back in on undo.
  const [decidedCards, setDecidedCards] = useState<DeckCard[]>([]);
  if (!suggestions) {
    return <DetailSkeleton />;
  }
  const stackedCards = suggestions
    .slice(0, VISIBLE_CARD_COUNT)
    .map((suggestion, depth): DeckCard => ({ suggestion, depth }))
    .reverse();
  const cards = uniqBy([...stackedCards, ...decidedCards], card => card.suggestion.product.id);

  function applyChoice(suggestion: Suggestion, choice: Choice): void {
    const productId = suggestion.product.id;
    const otherCards = decidedCards.filter(card => card.suggestion.product.id !== productId);
    setDecidedCards([{ suggestion, depth: 0, choice }, ...otherCards].slice(0, VISIBLE_CARD_COUNT));
    if (choice === 'add') {
      basket.addProduct(productId);
    } else {
      basket.skipProduct(productId);
    }
  }

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <View style={styles.deck}>
        {suggestions.length === 0 && <DeckEnd basket={basket} onBrowse={onBrowse} />}
        {cards.map(({ suggestion, depth, choice }) => {
          const isActive = depth === 0 && !choice;
          const onChoose = (newChoice: Choice): void => applyChoice(suggestion, newChoice);
          return (
            <SwipeCard
              key={suggestion.product.id}
              depth={depth}
              choice={choice}
              isActive={isActive}
              onChoose={onChoose}
            >
              <SuggestionCard {...suggestion} isActive={isActive} onChoose={onChoose} />
            </SwipeCard>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    padding: spacing.gutter,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.md,
    overflow: 'hidden',
  },
  deck: { flexGrow: 1 },
});
