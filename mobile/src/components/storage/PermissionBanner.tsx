import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { askToNotify, openNoticeSettings, useNoticePermission } from '@/stores/notices';
import { space } from '@/theme';

/** Says why no reminder will come, and how to change that. */
export function PermissionBanner({ hasDishes }: { hasDishes: boolean }): ReactElement | null {
  const permission = useNoticePermission((state) => state.permission);
  // Dishes can arrive by sync on a phone that has never been asked.
  if (permission === 'undetermined' && hasDishes) {
    return (
      <Banner
        icon="bell"
        text="Get a reminder before a dish goes off."
        action={{ title: 'Allow', onPress: () => askToNotify({ again: true }) }}
        style={styles.banner}
      />
    );
  }
  if (permission !== 'denied') return null;
  return (
    <Banner
      icon="bell-off"
      text={`Reminders are off. Allow notifications in ${openNoticeSettings ? 'Settings' : "your browser's site settings"}.`}
      action={
        openNoticeSettings ? { title: 'Open settings', onPress: openNoticeSettings } : undefined
      }
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.md, marginBottom: space.md },
});
