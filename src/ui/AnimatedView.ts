import { createAnimatedComponent } from 'react-native-reanimated';
import { PlainView } from './plainElements';

/** Takes plain and animated styles. Unistyles wraps `Animated.View`, and would register both. */
export const AnimatedView = createAnimatedComponent(PlainView);
