/**
 * React Native's components without the Unistyles wrapper, which its Babel plugin substitutes in
 * imports. The wrapper registers every element and style, which is too slow for views that mount or
 * change with each answer: see docs/performance.md. These take plain style objects only.
 */
export { Text as PlainText, TextInput as PlainTextInput, View as PlainView } from 'react-native';
