import Animated, { css, useReducedMotion } from 'react-native-reanimated';

// The first frame is already legible, so the fade never delays feedback.
const FADE_STYLE = {
  animationName: css.keyframes({ from: { opacity: 0.4 }, to: { opacity: 1 } }),
  animationDuration: 140,
};

/** A View that fades in when mounted, unless the system's Reduce Motion is on. */
export default function FadeIn({ style, ...viewProps }) {
  const isMotionReduced = useReducedMotion();
  return <Animated.View style={[style, !isMotionReduced && FADE_STYLE]} {...viewProps} />;
}
