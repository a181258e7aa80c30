import { isGoal, type Match, type MatchEvent } from '@floodlit/league/matches';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useMatchEvent } from '@/state';
import { announce, buzz } from '../senses';
import type { Opponents } from './clubs';
import { spokenGoal } from './spoken';

/** Time for the new score to be painted before its animation is set up. */
const SCORE_FIRST_MS = 30;

/**
 * Greets a goal as it happens with a haptic and an announcement, and gives its id. Screens stay
 * mounted under one another, so only the one in front does.
 */
export function useGoalCheer(match: Match, clubs: Opponents) {
  const navigation = useNavigation();
  const [goal, setGoal] = useState<MatchEvent | null>(null);

  useMatchEvent((event) => {
    if (event.matchId === match.id && isGoal(event) && navigation.isFocused())
      setTimeout(() => setGoal(event), SCORE_FIRST_MS);
  });

  // After the render, when `match` holds the new score.
  const cheer = useEffectEvent((scored: MatchEvent) => {
    buzz();
    announce(spokenGoal(scored, match, clubs));
  });
  useEffect(() => {
    if (goal) cheer(goal);
  }, [goal]);

  return goal?.id ?? null;
}
