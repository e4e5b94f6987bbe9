import { tones } from '@spotlit/common/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const AVATAR_TONES = ['brand', 'info', 'success', 'warning'] as const;

interface AvatarProps {
  name: string | null | undefined;
  size?: number;
}

/** Shows the first character of name, in a colour that is constant for that name. */
export function Avatar({ name, size = 44 }: AvatarProps): ReactElement {
  const characters = [...(name?.trim() ?? '')];
  const checksum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tone = AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'brand';
  const shape = { width: size, height: size, borderRadius: size / 2 };

  return (
    <View aria-hidden style={[styles.avatar, shape, { backgroundColor: tones[tone].tint }]}>
      {characters[0] ? (
        <Text
          variant="title"
          color={tone}
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {characters[0].toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
