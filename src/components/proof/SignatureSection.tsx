import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListGroup } from '@/components/core/ListGroup';
import { Section } from '@/components/core/Section';
import { Text } from '@/components/core/Text';
import { Touchable } from '@/components/core/Touchable';
import { palette, radii, space } from '@/constants/theme';
import type { Signature } from '@/lib/orders';

import { MediaImage } from './MediaImage';
import { MediaViewer } from './MediaViewer';
import { RecordCaption } from './RecordCaption';

export function SignatureSection({ signatures }: { signatures: Signature[] }) {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (signatures.length === 0) return null;

  return (
    <Section caption="Signature">
      <ListGroup>
        {signatures.map((signature, index) => (
          <View key={signature.id} style={styles.row}>
            <Touchable
              label={`Signature of ${signature.signerName}`}
              style={styles.thumbnail}
              onPress={() => setOpenIndex(index)}
            >
              <MediaImage kind="signature" record={signature} size="thumbnail" />
            </Touchable>
            <View accessible style={styles.texts}>
              <Text weight="semibold">{signature.signerName}</Text>
              <RecordCaption record={signature} timestamp={signature.capturedAt} />
            </View>
          </View>
        ))}
      </ListGroup>
      {openIndex !== null && (
        <MediaViewer
          records={signatures}
          initialIndex={openIndex}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  thumbnail: {
    overflow: 'hidden',
    width: 88,
    height: 52,
    borderRadius: radii.sm,
    backgroundColor: palette.surface,
  },
  texts: { flex: 1, gap: space.xxs },
});
