import {
  DenseRow,
  Row,
  Touchable,
  type DenseRowProps,
} from '../../../components/common';
import { layout } from '../../../styles';

interface ChargeRowProps extends Pick<
  DenseRowProps,
  'title' | 'subtitle' | 'alert' | 'value' | 'action'
> {
  isSelected: boolean;
  onChange(isSelected: boolean): void;
}

/** An amount that the user includes in the checkout, or leaves out. */
export function ChargeRow({
  isSelected,
  onChange,
  action,
  ...texts
}: ChargeRowProps) {
  return (
    <Row>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        style={layout.fill}
        onPress={() => onChange(!isSelected)}
      >
        <DenseRow
          {...texts}
          icon={isSelected ? 'checkbox' : 'square-outline'}
          iconColor="primary"
          valueColor={isSelected ? 'text' : 'textSecondary'}
        />
      </Touchable>
      {action}
    </Row>
  );
}
