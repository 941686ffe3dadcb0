import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET } from '../../theme/sizes';
import { maxScaleOf } from '../../theme/textStyles';
import { AppText } from '../ui/AppText';
import { BackButton } from './HeaderButton';

interface TitleBarProps {
  title: string;
  subtitle?: string | null;
  left?: ReactNode;
  right?: ReactNode;
}

export function TitleBar({
  title,
  subtitle,
  left = <BackButton />,
  right,
}: TitleBarProps): ReactNode {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{left}</View>
      <View style={styles.titles}>
        <AppText
          role="heading"
          variant="title"
          tone="onHeader"
          centered
          numberOfLines={2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="label"
            tone="onHeader"
            centered
            numberOfLines={1}
            maxFontSizeMultiplier={maxScaleOf('title')}
          >
            {subtitle}
          </AppText>
        ) : null}
      </View>
      <View style={styles.side}>{right}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
  },
  side: { width: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  titles: { flex: 1, gap: 2 },
});
