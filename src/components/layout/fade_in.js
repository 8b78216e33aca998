import {useEffect, useState} from 'react';
import {AccessibilityInfo, Animated} from 'react-native';

const DURATION_MS = 160;

/** Fades its children in when it mounts, unless Reduce Motion is on. */
export default function FadeIn({style, children}) {
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(opacity, {
      toValue: 1,
      duration: DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    AccessibilityInfo.isReduceMotionEnabled().then(isReduced => {
      if (isReduced) {
        opacity.setValue(1);
      }
    });
    return animation.stop;
  }, [opacity]);

  return <Animated.View style={[style, {opacity}]}>{children}</Animated.View>;
}
