import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Keeps the field's error, its slider and the amount above the keyboard too. */
const ROOM_UNDER_FIELD = 120;

/** A scroll view that keeps the focused field above the keyboard. */
export const FieldScroller = (props: ScrollViewProps) => (
  <KeyboardAwareScrollView {...props} bottomOffset={ROOM_UNDER_FIELD} />
);
