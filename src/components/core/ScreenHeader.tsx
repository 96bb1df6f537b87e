import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, space } from '@/constants/theme';
import { useGoBack } from '@/hooks/useGoBack';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Defaults to leaving the screen. */
  onBack?: () => void;
  trailing?: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, trailing }: ScreenHeaderProps) {
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-back" label="Back" onPress={onBack ?? goBack} />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="title"
          numberOfLines={2}
          maxFontSizeMultiplier={maxFontScales.compact}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.compact}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.screen,
    paddingVertical: space.md,
  },
  titles: { flex: 1 },
});
