import { Image, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import splashIcon from '../../../assets/splash-icon.png';
import { Spinner } from '../../ui/Spinner';
import { Stack } from '../../ui/Stack';

/** Equals `imageWidth` of the splash screen in app.json. */
const ICON_SIZE = 200;

/** Continues the native splash screen until the fonts and the history are loaded. */
export function LoadingScreen() {
  return (
    <View style={styles.screen}>
      <Image alt="Network Trainer" source={splashIcon} fadeDuration={0} style={styles.icon} />
      <Stack box={{ position: 'absolute', bottom: '15%' }}>
        <Spinner label="Loading your history" color="heroTextSecondary" />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: theme.colors.heroStart,
  },
  icon: { width: ICON_SIZE, height: ICON_SIZE },
}));
