// The src/components barrel would also import native libraries that the watch does not link.
import AppText from '../../src/components/AppText';
import { WATCH_TYPOGRAPHY } from '../constants';

/** Centered AppText in a WATCH_TYPOGRAPHY `variant`. */
export default function WatchText({ variant = 'caption', style, ...textProps }) {
  return (
    <AppText isCentered isFixedSlot style={[WATCH_TYPOGRAPHY[variant], style]} {...textProps} />
  );
}
