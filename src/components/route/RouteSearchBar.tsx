import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/core/IconButton';
import { TextField } from '@/components/core/TextField';
import { space } from '@/constants/theme';
import { useHardwareBack } from '@/hooks/useHardwareBack';

interface RouteSearchBarProps {
  query: string;
  onChange: (query: string) => void;
  onClose: () => void;
}

export function RouteSearchBar({ query, onChange, onClose }: RouteSearchBarProps) {
  useHardwareBack(onClose);
  return (
    <>
      <IconButton icon="arrow-back" label="Close search" onPress={onClose} />
      <View style={styles.field}>
        <TextField
          label="Search stops"
          isLabelHidden
          placeholder="Name, address, order, item"
          value={query}
          onChangeText={onChange}
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            query !== '' && (
              <IconButton
                icon="cancel"
                label="Clear search"
                variant="plain"
                tone="neutral"
                onPress={() => onChange('')}
              />
            )
          }
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, marginLeft: space.sm },
});
