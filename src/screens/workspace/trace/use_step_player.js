import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

// Long enough to read a step's explanation, which is about 30 words.
export const STEP_DURATION_MS = 8000;

/**
 * Holds the current step of `trace`, which may be null. Autoplay stops at the last step, when
 * `isActive` becomes false and when the screen loses focus.
 */
export default function useStepPlayer(trace, isActive) {
  const isFocused = useIsFocused();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isPlaying, setIsPlaying] = useState(false);
  const lastIndex = trace ? trace.stepIds.length - 1 : 0;
  // Editing the client or the calculation method can shorten the trace.
  const stepIndex = Math.min(selectedIndex, lastIndex);
  const isLastStep = stepIndex === lastIndex;
  const canAdvance = isActive && isFocused && !isLastStep;

  useEffect(() => {
    if (!isPlaying || !canAdvance) {
      setIsPlaying(false);
      return undefined;
    }
    const timerId = setTimeout(
      () => setSelectedIndex(stepIndex + 1),
      STEP_DURATION_MS,
    );
    return () => clearTimeout(timerId);
  }, [isPlaying, canAdvance, stepIndex]);

  function stopAutoplay() {
    setIsPlaying(false);
  }

  function startAutoplay() {
    setSelectedIndex(isLastStep ? 0 : stepIndex);
    setIsPlaying(true);
  }

  function selectStep(index) {
    stopAutoplay();
    setSelectedIndex(index);
  }

  return {
    stepIndex,
    isLastStep,
    isPlaying,
    selectStep,
    startAutoplay,
    stopAutoplay,
  };
}
