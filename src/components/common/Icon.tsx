import { createIconSet } from '@react-native-vector-icons/common';
import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import { StyleSheet } from 'react-native';
import { colors, type ColorName } from '../../styles';
import { getLayoutDirection } from '../../utils/language/i18n';

// Ionicons has no tooth, so that glyph comes from the font of Material Design Icons. That
// package's own component would add the names of its 7,000 other glyphs to the bundle.
const MaterialDesignIcons = createIconSet(
  { 'tooth-outline': 0xf0529 },
  {
    postScriptName: 'MaterialDesignIcons',
    fontFileName: 'MaterialDesignIcons.ttf',
  },
);

export type IconName = IoniconsIconName | 'tooth-outline';

const DIRECTIONAL_ICON = /^(arrow|chevron)-(back|forward)|^(send|log-out|exit)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'accent' }: IconProps) {
  const isMirrored =
    getLayoutDirection() === 'rtl' && DIRECTIONAL_ICON.test(name);
  const props = {
    size,
    color: colors[color],
    style: isMirrored && styles.mirrored,
    'aria-hidden': true,
  };
  return name === 'tooth-outline' ? (
    <MaterialDesignIcons name={name} {...props} />
  ) : (
    <Ionicons name={name} {...props} />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
