import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type Text } from 'react-native';
import { radius, space } from '../../theme/sizes';
import { useAppTheme } from '../../theme/themes';
import { TINTS, type Accent } from '../../theme/tones';
import { AppText } from './AppText';
import { Glyph, type IconName } from './Glyph';

export interface NoticeProps {
  icon: IconName;
  accent?: Accent;
  title: string;
  titleRef?: Ref<Text>;
  message?: ReactNode;
}

/** A large icon over a heading and a few words, centred. */
export function Notice({
  icon,
  accent = 'green',
  title,
  titleRef,
  message,
}: NoticeProps): ReactNode {
  const { palette } = useAppTheme();
  return (
    <View style={styles.notice}>
      <View style={[styles.disc, { backgroundColor: palette[TINTS[accent]] }]}>
        <Glyph name={icon} tone={accent} size={36} />
      </View>
      <AppText
        ref={titleRef}
        accessible
        role="heading"
        variant="title"
        centered
      >
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="paragraph" tone="secondText" centered>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm },
  disc: {
    alignSelf: 'center',
    marginBottom: space.xs,
    padding: space.lg,
    borderRadius: radius.pill,
  },
});
