import { type ColorName, radii, sizes, spacing } from '@punnet/brand/tokens';
import type { Answer, ClosedQuestion, OpenQuestion } from '@punnet/domain/quiz';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../libs/theme';
import { ScaleIn } from './ScaleIn';
import { useIsCompactLayout } from './useIsCompactLayout';
import { verdictStyles } from './verdicts';

const CHOICE_LETTERS = 'ABCD';
/** Keeps the second half of a double tap on Next from answering the new question. */
const INPUT_DELAY_MS = 300;

const stateColors = {
  idle: { fill: 'page', border: 'hairline', letter: 'brandText' },
  pending: { fill: 'peach', border: 'brand', letter: 'brandText' },
  correct: { fill: 'produce', border: 'good', letter: 'good' },
  wrong: { fill: 'butcher', border: 'bad', letter: 'bad' },
} satisfies Record<string, Record<'fill' | 'border' | 'letter', ColorName>>;

type ChoiceState = keyof typeof stateColors;

interface ChoiceButtonProps {
  choice: string;
  index: number;
  state: ChoiceState;
  /** Omitted to disable the button. */
  onSelect?: (choiceIndex: number) => void;
}

function ChoiceButton({ choice, index, state, onSelect }: ChoiceButtonProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fill, border, letter } = stateColors[state];
  const hasVerdict = state === 'correct' || state === 'wrong';

  return (
    <Touchable
      label={hasVerdict ? t(`quiz.choiceStates.${state}`, { choice }) : choice}
      disabled={!onSelect}
      aria-busy={state === 'pending'}
      onPress={() => onSelect?.(index)}
      style={[styles.button, { backgroundColor: colors[fill], borderColor: colors[border] }]}
    >
      <Text variant="price" color={letter}>
        {CHOICE_LETTERS[index]}
      </Text>
      <Text variant="bodyStrong" style={styles.label}>
        {choice}
      </Text>
      {state === 'pending' && <ActivityIndicator aria-hidden color={colors.brandText} />}
      {hasVerdict && (
        <ScaleIn>
          <Icon name={verdictStyles[state].icon} size={24} color={letter} />
        </ScaleIn>
      )}
    </Touchable>
  );
}

interface OpenChoicesProps {
  question: OpenQuestion;
  /** The answer on its way to the server. */
  pendingAnswer: Answer | undefined;
  onSelect: (choiceIndex: number) => void;
}

export function OpenChoices({ question, pendingAnswer, onSelect }: OpenChoicesProps): ReactNode {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsReady(true), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Column gap="sm">
      {question.choices.map((choice, index) => (
        <ChoiceButton
          key={choice}
          choice={choice}
          index={index}
          state={index === pendingAnswer?.choiceIndex ? 'pending' : 'idle'}
          onSelect={isReady && !pendingAnswer ? onSelect : undefined}
        />
      ))}
    </Column>
  );
}

function getClosedState({ correctIndex, choiceIndex }: ClosedQuestion, index: number): ChoiceState {
  if (index === correctIndex) {
    return 'correct';
  }
  return index === choiceIndex ? 'wrong' : 'idle';
}

/** A compact layout keeps only the member's choice and the correct one, so that both are in view. */
export function ClosedChoices({ question }: { question: ClosedQuestion }): ReactNode {
  const isCompact = useIsCompactLayout();
  const buttons = question.choices
    .map((choice, index) => ({ choice, index, state: getClosedState(question, index) }))
    .filter(({ state }) => !isCompact || state !== 'idle');

  return (
    <Column gap="sm">
      {buttons.map(button => (
        <ChoiceButton key={button.choice} {...button} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.tile,
  },
  label: { flex: 1 },
});
