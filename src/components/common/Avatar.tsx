import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../styles';
import { getInitials } from '../../utils/text';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

type AvatarProps = { size?: number } & ({ name: string } | { icon: IconName });

export function Avatar({ size = 44, ...content }: AvatarProps) {
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {'icon' in content ? (
        <Icon name={content.icon} size={size / 2} color="primary" />
      ) : (
        <AppText
          variant={size > 48 ? 'title' : 'value'}
          color="primary"
          allowFontScaling={false}
        >
          {getInitials(content.name)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceTint,
  },
});
