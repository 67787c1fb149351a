import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/contexts/ThemeContext';
import { cancelDialog, useDialogStore } from '@/stores/dialogStore';

import { AppText } from './AppText';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Scrim } from './Scrim';

/** Renders the dialog that `showDialog` or `requestConfirmation` opened. */
export function DialogHost(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dialog = useDialogStore((state) => state.dialog);
  useEffect(() => cancelDialog, []);
  if (!dialog) return null;

  return (
    <Overlay title={dialog.title} onClose={cancelDialog}>
      <Scrim onPress={cancelDialog} />
      <View style={styles.frame}>
        <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
          <AppText variant="section" role="heading">
            {dialog.title}
          </AppText>
          {dialog.message ? (
            <AppText variant="secondary" tone="muted">
              {dialog.message}
            </AppText>
          ) : null}
          <View style={styles.actions}>
            {dialog.actions.map(({ label, isDestructive }, actionIndex) => {
              const regularVariant = actionIndex === 0 ? 'primary' : 'outline';
              return (
                <Button
                  key={label}
                  label={label}
                  variant={isDestructive ? 'danger' : regularVariant}
                  onPress={() => dialog.close(actionIndex)}
                />
              );
            })}
            <Button
              variant="text"
              label={dialog.cancelLabel ?? t('common.cancel')}
              onPress={cancelDialog}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: 64,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 340,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.dialog,
    backgroundColor: colors.card,
    boxShadow: colors.dialogShadow,
  },
  content: { gap: SPACING.sm, padding: 20, paddingBottom: SPACING.row },
  actions: { gap: SPACING.sm, marginTop: SPACING.row },
}));
