import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';
import { useActions, useStoreState } from '../../state/hooks';
import { selectVisibleNotice, type NoticeKind } from '../../state/notices';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { SIZES } from '../../ui/theme/themes';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useLayout } from '../../ui/useLayout';

const NOTICES: Record<NoticeKind, { title: string; message: string; actionLabel: string }> = {
  saveFailed: {
    title: "Couldn't save progress",
    message: 'Keep going: we will try again. Freeing up space may help.',
    actionLabel: 'Retry',
  },
  readFailed: {
    title: "Couldn't read all your history",
    message:
      'To protect it, nothing is being saved. Restart the app, or go on and risk losing the unread part.',
    actionLabel: 'Go on',
  },
  corruptData: {
    title: 'Some saved data was damaged',
    message: 'That part was reset. The rest is intact.',
    actionLabel: 'OK',
  },
  newerData: {
    title: 'Some data needs a newer app',
    message: "It is kept untouched, so changes to it aren't saved. Update the app to see it.",
    actionLabel: 'OK',
  },
  noQuestions: {
    title: 'No questions to practice',
    message: 'They are all in your paused exam. Finish it first.',
    actionLabel: 'OK',
  },
};

function NoticeBanner({ kind, insets }: { kind: NoticeKind; insets: EdgeInsets }) {
  const { title, message, actionLabel } = NOTICES[kind];
  const { isNarrow } = useLayout();
  const { retryWrites, continueWithoutUnreadData, dismissNotice } = useActions();
  useAnnouncement(title);

  function handlePress() {
    if (kind === 'saveFailed') void retryWrites();
    else if (kind === 'readFailed') continueWithoutUnreadData();
    else dismissNotice(kind);
  }

  return (
    <View role="alert" style={styles.banner(insets)}>
      <ListRow
        leading={!isNarrow && <Icon icon={TriangleAlert} color="warning" />}
        title={title}
        subtitle={message}
        trailing={<Button label={actionLabel} isSmall onPress={handlePress} />}
      />
    </View>
  );
}

/** Shows the most important notice above every screen, without covering any control. */
export function NoticeFrame({ children }: { children: ReactNode }) {
  const kind = useStoreState(selectVisibleNotice);
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(() => (kind ? { ...insets, top: 0 } : insets), [kind, insets]);
  return (
    <View style={styles.frame}>
      {kind && <NoticeBanner kind={kind} insets={insets} />}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { flex: 1, backgroundColor: theme.colors.background },
  banner: ({ top, left, right }: EdgeInsets) => ({
    paddingTop: top,
    paddingLeft: left + SIZES.screenMargin,
    paddingRight: right + SIZES.screenMargin,
    backgroundColor: theme.colors.warningSubtle,
  }),
}));
