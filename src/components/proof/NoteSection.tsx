import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/core/ListGroup';
import { Section } from '@/components/core/Section';
import { Text } from '@/components/core/Text';
import { space } from '@/constants/theme';
import type { Note } from '@/lib/orders';

import { RecordCaption } from './RecordCaption';

export function NoteSection({ notes }: { notes: Note[] }) {
  if (notes.length === 0) return null;

  return (
    <Section caption="Driver notes">
      <ListGroup>
        {notes.map((note) => (
          <View key={note.id} accessible style={styles.note}>
            <Text>{note.text}</Text>
            <RecordCaption record={note} timestamp={note.createdAt} />
          </View>
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  note: { gap: space.xs, paddingVertical: space.md },
});
