import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radii } from '../../styles';

/** The coordinate space of a signature in the API. */
export const SIGNATURE_WIDTH = 600;
export const SIGNATURE_HEIGHT = 300;

/** `path` is SVG path data. */
export function SignatureImage({ path }: { path: string }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t('consents.signature')}
      style={styles.box}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SIGNATURE_WIDTH} ${SIGNATURE_HEIGHT}`}
      >
        <Path d="M40 240H560" stroke={colors.border} strokeWidth={2} />
        {path !== '' && (
          <Path
            d={path}
            fill="none"
            stroke={colors.text}
            strokeWidth={4}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    aspectRatio: SIGNATURE_WIDTH / SIGNATURE_HEIGHT,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
