import { radii, tones } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Flex';
import { Text } from '@/components/ui/Text';

export function NumberedList({ items }: { items: string[] }): ReactElement {
  return (
    <Column>
      {items.map((item, index) => (
        <Row key={index} align="flex-start">
          <View style={styles.marker}>
            <Text variant="captionStrong" color="brand" maxFontSizeMultiplier={1.2}>
              {index + 1}
            </Text>
          </View>
          <Text variant="small" color="secondary" style={styles.text}>
            {item}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: tones.brand.tint,
  },
  text: { flex: 1 },
});
