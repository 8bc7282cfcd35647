import { StyleSheet } from 'react-native-unistyles';
import { themes, type Theme } from './themes';

declare module 'react-native-unistyles' {
  export interface UnistylesThemes {
    light: Theme;
    dark: Theme;
  }
}

// Must run before any StyleSheet.create call, so each entry point imports this module first.
StyleSheet.configure({ themes, settings: { adaptiveThemes: true } });
