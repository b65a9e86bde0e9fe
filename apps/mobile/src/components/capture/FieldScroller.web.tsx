/** A browser keeps the focused field above the keyboard by itself. */
export { ScrollView as FieldScroller } from 'react-native';
