import type { CourseSummary } from '@spotlit/common/api';
import { buildCoverSvg } from '@spotlit/common/courses/cover';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SvgXml } from 'react-native-svg';

interface CoverImageProps {
  cover: CourseSummary['cover'];
  /** Gives the size. */
  style: StyleProp<ViewStyle>;
}

export function CoverImage({ cover, style }: CoverImageProps): ReactElement {
  const gradientId = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <SvgXml
        xml={buildCoverSvg(cover, gradientId)}
        width="100%"
        height="100%"
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
