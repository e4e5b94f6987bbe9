import { resolveApiUrl } from '@spotlit/common/api/client';
import { colors, heroGradient, radii } from '@spotlit/common/tokens';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface CardThumbnailProps {
  initial: string;
  /** A signed path. */
  url: string | null;
}

export function CardThumbnail({ initial, url }: CardThumbnailProps): ReactElement {
  return (
    <View aria-hidden>
      <LinearGradient colors={heroGradient} style={styles.frame}>
        <Icon name="person" size={30} color="brand" />
        {url && <Image source={{ uri: resolveApiUrl(url) }} style={StyleSheet.absoluteFill} />}
      </LinearGradient>
      <View style={styles.initial}>
        <Text variant="captionStrong" allowFontScaling={false}>
          {initial}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: 60,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    overflow: 'hidden',
  },
  initial: {
    position: 'absolute',
    right: -5,
    bottom: -5,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.brand,
    backgroundColor: colors.brandFill,
  },
});
