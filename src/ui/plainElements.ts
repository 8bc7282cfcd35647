/**
 * React Native's components without the Unistyles wrapper, which its Babel plugin substitutes in
 * imports. The wrapper registers every element and style, and `Text` and `Stack` are too numerous
 * for that: see docs/performance.md. These take plain style objects only.
 */
export { Text as PlainText, View as PlainView } from 'react-native';
