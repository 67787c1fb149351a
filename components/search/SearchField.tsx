import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { BAR_MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/layout';
import { TYPOGRAPHY } from '@/constants/typography';
import { createThemedStyles, useColors } from '@/contexts/ThemeContext';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';

interface SearchFieldProps {
  query: string;
  onChangeQuery: (query: string) => void;
  onScan: () => void;
}

export function SearchField({ query, onChangeQuery, onScan }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();

  return (
    <View style={styles.field}>
      <Icon name="search" />
      <TextInput
        role="searchbox"
        aria-label={t('search.fieldLabel')}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.secondaryText}
        value={query}
        onChangeText={onChangeQuery}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          label={t('search.clear')}
          color={colors.secondaryText}
          onPress={() => onChangeQuery('')}
        />
      )}
      <IconButton
        icon="qr-code-outline"
        label={t('common.camera.scanTitle')}
        color={colors.primary.text}
        onPress={onScan}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.row,
    paddingRight: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingLeft: SPACING.sm,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colors.text,
  },
}));
