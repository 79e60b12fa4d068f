import { StyleSheet } from 'react-native';
import { layout } from '../../styles';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Row } from './Row';

interface SectionTitleProps {
  title: string;
  /** A total at the end of the line. */
  value?: string;
  /** A text button at the end of the line. */
  action?: ButtonProps | false;
}

export function SectionTitle({ title, value, action }: SectionTitleProps) {
  const hasTrailing = Boolean(value || action);
  const heading = (
    <AppText
      role="heading"
      variant="label"
      color="textSecondary"
      style={hasTrailing && layout.fill}
    >
      {title}
    </AppText>
  );
  return hasTrailing ? (
    <Row>
      {heading}
      {value ? <AppText variant="label">{value}</AppText> : null}
      {action && <Button variant="text" style={styles.action} {...action} />}
    </Row>
  ) : (
    heading
  );
}

const styles = StyleSheet.create({
  // The touch target extends into the gaps above and below the line.
  action: { marginVertical: -8 },
});
